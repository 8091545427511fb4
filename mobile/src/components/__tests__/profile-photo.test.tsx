import { act, screen, waitFor } from '@testing-library/react-native';

import { unwrapResponse } from '@/api/client';
import { createFakeMediaPicker } from '@dev/stand-ins/media-picker';
import { createProfessional } from '@tests/support/accounts';
import { pressButton, pressRole, renderApp } from '@tests/support/app';
import { createUploadingFileService, PHOTO } from '@tests/support/files';
import { network } from '@tests/support/network';

const queryPhotos = () => screen.queryAllByTestId('profile-photo', { includeHiddenElements: true });

async function openProfileEditor() {
  const professional = await createProfessional();
  await renderApp(professional, {
    files: createUploadingFileService(),
    mediaPicker: createFakeMediaPicker([PHOTO]),
  });
  await pressRole('tab', 'Settings');
  await pressButton(/profile/i);
  await screen.findByRole('button', { name: 'Gallery' });
  return professional;
}

it('shows the chosen photo from a source that the server accepts', async () => {
  await openProfileEditor();

  await pressButton('Gallery');

  await waitFor(() => expect(queryPhotos()).not.toHaveLength(0));
  const [{ uri, headers }] = queryPhotos()[0].props.source;
  expect((await fetch(uri, { headers })).status).toBe(200);
});

it('removes the photo after a confirmation', async () => {
  const { api } = await openProfileEditor();
  await pressButton('Camera');
  await pressButton('Remove photo');
  await screen.findByText(/first letter of your name/);

  await pressButton('Remove photo');

  await waitFor(() => expect(queryPhotos()).toHaveLength(0));
  expect((await unwrapResponse(api.GET('/me'))).photoUrl).toBeNull();
});

it('reports that the upload needs a connection', async () => {
  await openProfileEditor();
  await act(() => network.setOnline(false));

  await pressButton('Gallery');

  expect(await screen.findByText('Try again when online')).toBeOnTheScreen();
});
