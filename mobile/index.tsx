import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createDeviceServices } from '@/services/device-services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set to the address of the API at build time');
}
const deviceServices = createDeviceServices(apiUrl);

registerRootComponent(() => <App services={deviceServices} />);
