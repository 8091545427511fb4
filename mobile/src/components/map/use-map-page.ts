import { use, useEffect, useRef, useState } from 'react';

import {
  encodeBase64,
  serializeMessage,
  type AppMessage,
  type Camera,
  type Overlays,
  type PageMessage,
  type Viewport,
} from '@/lib/map-protocol';
import { useServices } from '@/providers/services-context';
import type { MapAssets, MapWebViewHandle, MapWebViewProps } from '@/services/map';
import { ColorSchemeContext } from '@/theme';

type PageStatus = 'loading' | 'ready' | 'failed';

export interface MapPageOptions {
  /** The map moves here at first, and again whenever the value changes. */
  camera: Camera;
  overlays: Overlays;
  onViewportChange?: (viewport: Viewport) => void;
  onMarkerPress?: (markerIds: string[]) => void;
}

interface MapPage {
  status: PageStatus;
  /** Changes when the WebView must be replaced. */
  webViewKey: number;
  /** Undefined until the assets are loaded. */
  webViewProps?: MapWebViewProps;
  sendMessage: (message: AppMessage) => void;
  reloadPage: () => void;
}

/** The app's side of the map protocol: serves byte ranges and keeps the page in sync. */
export function useMapPage({
  camera,
  overlays,
  onViewportChange,
  onMarkerPress,
}: MapPageOptions): MapPage {
  const { loadAssets } = useServices().map;
  const colorScheme = use(ColorSchemeContext);
  const [assets, setAssets] = useState<MapAssets>();
  const [status, setStatus] = useState<PageStatus>('loading');
  const [reloadCount, setReloadCount] = useState(0);
  const webViewRef = useRef<MapWebViewHandle>(null);
  const hasRenderedRef = useRef(false);
  const isReady = status === 'ready';

  // The effects depend on serialized messages, so an equal object in a new render sends nothing.
  const cameraMessage = serializeMessage({ type: 'setCamera', camera });
  const colorSchemeMessage = serializeMessage({ type: 'setColorScheme', colorScheme });
  const overlaysMessage = serializeMessage({ type: 'setOverlays', overlays });
  // Follows the user's panning too, so that a reloaded page resumes at the same viewport.
  const latestCameraMessageRef = useRef(cameraMessage);

  useEffect(() => {
    loadAssets().then(setAssets, () => setStatus('failed'));
  }, [loadAssets, reloadCount]);

  useEffect(() => {
    latestCameraMessageRef.current = cameraMessage;
  }, [cameraMessage]);

  useEffect(() => {
    if (isReady) webViewRef.current?.postMessage(latestCameraMessageRef.current);
  }, [isReady, cameraMessage]);

  useEffect(() => {
    if (isReady) webViewRef.current?.postMessage(colorSchemeMessage);
  }, [isReady, colorSchemeMessage]);

  useEffect(() => {
    if (isReady) webViewRef.current?.postMessage(overlaysMessage);
  }, [isReady, overlaysMessage]);

  function sendMessage(message: AppMessage): void {
    webViewRef.current?.postMessage(serializeMessage(message));
  }

  function sendRange(requestId: number, offset: number, length: number): void {
    try {
      const base64 = encodeBase64(assets!.readArchiveRange(offset, length));
      sendMessage({ type: 'rangeResponse', requestId, base64 });
    } catch {
      setStatus('failed');
    }
  }

  function handleMessage(data: string): void {
    const message = JSON.parse(data) as PageMessage;
    switch (message.type) {
      case 'rangeRequest':
        return sendRange(message.requestId, message.offset, message.length);
      case 'ready':
        return setStatus('ready');
      case 'rendered':
        hasRenderedRef.current = true;
        return;
      case 'viewportChange':
        latestCameraMessageRef.current = serializeMessage({
          type: 'setCamera',
          camera: message.viewport,
        });
        return onViewportChange?.(message.viewport);
      case 'markerPress':
        return onMarkerPress?.(message.markerIds);
      case 'error':
        console.warn(`The map page failed to start: ${message.message}`);
        return setStatus('failed');
    }
  }

  function reloadPage(): void {
    hasRenderedRef.current = false;
    setStatus('loading');
    setReloadCount((count) => count + 1);
  }

  function handleTermination(): void {
    // A page that terminates before it has drawn anything would be reloaded without end.
    if (hasRenderedRef.current) reloadPage();
    else setStatus('failed');
  }

  return {
    status,
    webViewKey: reloadCount,
    webViewProps: assets && {
      ref: webViewRef,
      html: assets.html,
      onMessage: handleMessage,
      onTerminate: handleTermination,
    },
    sendMessage,
    reloadPage,
  };
}
