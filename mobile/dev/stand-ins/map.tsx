import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { serializeMessage, type AppMessage } from '@/lib/map-protocol';
import type { MapServices, MapWebViewProps } from '@/services/map';

export const FAKE_MAP_TEST_ID = 'fake-map-page';

/**
 * A page that draws nothing. It reports `ready`, and reports each viewport that it is given.
 * Its element exposes `receivedMessages`, `onMessage` and `onTerminate` to tests.
 */
function FakeMapWebView({ ref, onMessage, onTerminate }: MapWebViewProps): ReactNode {
  const [receivedMessages, setReceivedMessages] = useState<AppMessage[]>([]);

  useImperativeHandle(ref, () => ({
    postMessage(data) {
      const message = JSON.parse(data) as AppMessage;
      setReceivedMessages((messages) => [...messages, message]);
      if (message.type === 'setCamera' && 'zoom' in message.camera)
        onMessage(serializeMessage({ type: 'viewportChange', viewport: message.camera }));
    },
  }));

  const reportReady = useEffectEvent(() => onMessage(serializeMessage({ type: 'ready' })));
  useEffect(() => reportReady(), []);

  return <View testID={FAKE_MAP_TEST_ID} {...{ receivedMessages, onMessage, onTerminate }} />;
}

/** Each byte of the fake archive equals its offset, modulo 256. */
function readArchiveRange(offset: number, length: number): Uint8Array {
  return Uint8Array.from({ length }, (_, index) => offset + index);
}

export function createFakeMapServices(): MapServices {
  return {
    loadAssets: () => Promise.resolve({ html: '', readArchiveRange }),
    WebView: FakeMapWebView,
  };
}
