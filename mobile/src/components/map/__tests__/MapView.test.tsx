import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';

import { ServicesContext } from '@/providers/services-context';
import { ColorSchemeContext } from '@/theme';
import { createFakeLocationService } from '@dev/stand-ins/location';
import { createFakeMapServices } from '@dev/stand-ins/map';
import { createFakeServices } from '@dev/stand-ins/services';
import { API_URL } from '@tests/support/accounts';
import { pressButton } from '@tests/support/app';
import {
  findMapMessage,
  getMapMessages,
  getMapPage,
  moveMap,
  sendPageMessage,
} from '@tests/support/map';

import { MapView } from '../MapView';

const MUMBAI = { lat: 19.06, lng: 72.85 };
const CAMERA = { center: { lat: 26.85, lng: 80.95 }, zoom: 12 };
const FAILURE_MESSAGE = 'The map could not be opened.';

function renderMap(serviceOverrides = {}) {
  const services = { ...createFakeServices(API_URL), ...serviceOverrides };
  const queryClient = new QueryClient({ defaultOptions: { mutations: { gcTime: 0 } } });
  return render(<MapView camera={CAMERA} overlays={{}} />, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <ColorSchemeContext value="dark">
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </ColorSchemeContext>
      </ServicesContext>
    ),
  });
}

it('answers a range request with those bytes in base64', async () => {
  await renderMap();

  await sendPageMessage({ type: 'rangeRequest', requestId: 7, offset: 254, length: 3 });

  expect(await findMapMessage('rangeResponse')).toMatchObject({
    requestId: 7,
    base64: Buffer.from([254, 255, 0]).toString('base64'),
  });
});

it("sends the app's colour scheme", async () => {
  await renderMap();

  expect((await findMapMessage('setColorScheme')).colorScheme).toBe('dark');
});

it('does not move the map when it renders again with an equal camera', async () => {
  await renderMap();
  await moveMap(MUMBAI);

  await screen.rerender(<MapView camera={{ ...CAMERA }} overlays={{}} />);

  expect(getMapMessages('setCamera')).toHaveLength(1);
});

it('moves a panned map when the camera changes', async () => {
  const camera = { ...CAMERA, zoom: 9 };
  await renderMap();
  await moveMap(MUMBAI);

  await screen.rerender(<MapView camera={camera} overlays={{}} />);

  expect((await findMapMessage('setCamera')).camera).toEqual(camera);
});

it.each([
  ['Zoom in', 1],
  ['Zoom out', -1],
])('sends the zoom change of "%s"', async (label, expectedDelta) => {
  await renderMap();

  await pressButton(label);

  expect((await findMapMessage('changeZoom')).delta).toBe(expectedDelta);
});

it('moves to the GPS position', async () => {
  await renderMap({ location: createFakeLocationService(MUMBAI) });

  await pressButton('Go to my location');

  await waitFor(() => expect(getMapMessages('setCamera').at(-1).camera.center).toEqual(MUMBAI));
});

it('explains a denied location permission', async () => {
  await renderMap({ location: { requestPermission: async () => false } });

  await pressButton('Go to my location');

  expect(await screen.findByText(/Location is not allowed/)).toBeOnTheScreen();
});

it('resumes at the same viewport in a new WebView after the process terminates', async () => {
  await renderMap();
  await sendPageMessage({ type: 'rendered' });
  await moveMap(MUMBAI, 15);

  await act(() => getMapPage().onTerminate());

  expect(getMapMessages('setCamera')).toMatchObject([{ camera: { center: MUMBAI, zoom: 15 } }]);
});

it('does not reload a page that terminates before drawing', async () => {
  await renderMap();
  await findMapMessage('setCamera');

  await act(() => getMapPage().onTerminate());

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

it('shows an error when the archive cannot be read', async () => {
  const readArchiveRange = () => {
    throw new Error('I/O error');
  };
  const loadAssets = async () => ({ html: '', readArchiveRange });
  await renderMap({ map: { ...createFakeMapServices(), loadAssets } });

  await sendPageMessage({ type: 'rangeRequest', requestId: 1, offset: 0, length: 1 });

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

it('loads the assets again on retry', async () => {
  const map = createFakeMapServices();
  const loadAssets = jest.fn(map.loadAssets).mockRejectedValueOnce(new Error('Storage is full'));
  await renderMap({ map: { ...map, loadAssets } });

  await pressButton('Try again');

  expect((await findMapMessage('setCamera')).camera).toEqual(CAMERA);
});
