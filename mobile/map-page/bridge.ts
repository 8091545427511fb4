import { serializeMessage, type AppMessage, type PageMessage } from '@/lib/map-protocol';

/** react-native-webview defines this global before the page's script runs. */
declare const ReactNativeWebView: { postMessage: (data: string) => void };

export function sendMessage(message: PageMessage): void {
  ReactNativeWebView.postMessage(serializeMessage(message));
}

export function addMessageListener(listener: (message: AppMessage) => void): void {
  // iOS dispatches the event on `window` and Android on `document`; capturing receives both.
  window.addEventListener(
    'message',
    (event: MessageEvent<string>) => listener(JSON.parse(event.data) as AppMessage),
    { capture: true },
  );
}
