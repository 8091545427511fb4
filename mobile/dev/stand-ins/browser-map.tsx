import { Asset } from 'expo-asset';
import { useEffect, useImperativeHandle, useRef, type ReactNode } from 'react';

import type { MapAssets, MapServices, MapWebViewProps } from '@/services/map';
import archiveAssetId from '@assets/map/india.pmtiles';
import pageAssetId from '@assets/map/page.html';

// It is inserted before the page's Content-Security-Policy, which would block it.
const BRIDGE_SCRIPT =
  '<script>ReactNativeWebView = { postMessage: (data) => parent.postMessage(data) }</script>';

async function loadAssets(): Promise<MapAssets> {
  const pageResponse = await fetch(Asset.fromModule(pageAssetId).uri);
  const archiveResponse = await fetch(Asset.fromModule(archiveAssetId).uri);
  const archive = new Uint8Array(await archiveResponse.arrayBuffer());
  return {
    html: await pageResponse.text(),
    readArchiveRange: (offset, length) => archive.subarray(offset, offset + length),
  };
}

function MapIframe({ ref, html, onMessage }: MapWebViewProps): ReactNode {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({
    postMessage: (data) => iframeRef.current?.contentWindow?.postMessage(data),
  }));

  useEffect(() => {
    function receiveMessage({ source, data }: MessageEvent<string>): void {
      if (source === iframeRef.current?.contentWindow) onMessage(data);
    }
    window.addEventListener('message', receiveMessage);
    return () => window.removeEventListener('message', receiveMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={iframeRef}
      srcDoc={html.replace('<head>', `<head>${BRIDGE_SCRIPT}`)}
      style={{ width: '100%', height: '100%', border: 0 }}
    />
  );
}

/** Shows the real map page in an iframe, for screenshots. */
export function createBrowserMapServices(): MapServices {
  return { loadAssets, WebView: MapIframe };
}
