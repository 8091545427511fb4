import type { Services } from '@/services/types';

import { createBrowserChatServices } from './browser-chat';
import { createBrowserMapServices } from './browser-map';
import { createFakeConnectivity } from './connectivity';
import { BrowserConsentView } from './ConsentViews';
import { createFakeServices } from './services';

/** The screenshot script puts `apiUrl` and `token` in sessionStorage. */
export function createBrowserServices(defaultApiUrl: string): Services {
  const connectivity = createFakeConnectivity();
  window.addEventListener('online', () => connectivity.setOnline(true));
  window.addEventListener('offline', () => connectivity.setOnline(false));
  const apiUrl = sessionStorage.getItem('apiUrl') ?? defaultApiUrl;
  return {
    ...createFakeServices(apiUrl, sessionStorage.getItem('token')),
    ...createBrowserChatServices(),
    connectivity,
    map: createBrowserMapServices(),
    ConsentView: BrowserConsentView,
  };
}
