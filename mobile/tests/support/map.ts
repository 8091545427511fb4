import { act, screen, waitFor } from '@testing-library/react-native';

import { serializeMessage, type AppMessage, type PageMessage } from '@/lib/map-protocol';
import { FAKE_MAP_TEST_ID } from '@dev/stand-ins/map';

/** Returns the props of the topmost map's fake page. */
export function getMapPage() {
  return screen.getAllByTestId(FAKE_MAP_TEST_ID, { includeHiddenElements: true }).at(-1)!.props;
}

export function getMapMessages(type: AppMessage['type']) {
  return getMapPage().receivedMessages.filter((message) => message.type === type);
}

/** Waits for a message of `type` to reach the topmost map, and returns the latest. */
export async function findMapMessage(type: AppMessage['type']) {
  await waitFor(() => expect(getMapMessages(type)).not.toHaveLength(0));
  return getMapMessages(type).at(-1);
}

export async function sendPageMessage(message: PageMessage) {
  await findMapMessage('setCamera');
  await act(() => getMapPage().onMessage(serializeMessage(message)));
}

export function moveMap(center: { lat: number; lng: number }, zoom = 14) {
  return sendPageMessage({ type: 'viewportChange', viewport: { center, zoom } });
}
