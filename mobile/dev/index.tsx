/** Dev entry point: the production app, pointed at the dev server. */
import { isRunningInExpoGo, registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { App } from '@/App';
import { createDeviceServices } from '@/services/device-services';
import type { Services } from '@/services/types';

import { createBrowserServices } from './stand-ins/browser-services';
import { BrowserDirection } from './stand-ins/BrowserDirection';
import { adaptServicesToExpoGo } from './stand-ins/expo-go';

const apiPort = String(Constants.expoConfig?.extra?.apiPort);

function createPhoneServices(): Services {
  // The API runs on the machine that serves the bundle.
  const [metroHost] = (Constants.expoConfig?.hostUri ?? 'localhost').split(':');
  const services = createDeviceServices(`http://${metroHost}:${apiPort}`);
  return isRunningInExpoGo() ? adaptServicesToExpoGo(services) : services;
}

if (Platform.OS === 'web') {
  const services = createBrowserServices(`http://localhost:${apiPort}`);
  registerRootComponent(() => (
    <BrowserDirection>
      <App services={services} />
    </BrowserDirection>
  ));
} else {
  const services = createPhoneServices();
  registerRootComponent(() => <App services={services} />);
}
