import { refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createConnectivityService } from '../connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it('reads the network state again when the app returns to the foreground', () => {
  createConnectivityService('http://test').subscribe(jest.fn());
  const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  emitAppState('active');

  expect(refresh).toHaveBeenCalledTimes(1);
});
