import { Asset } from 'expo-asset';
import { File, FileMode } from 'expo-file-system';
import { useImperativeHandle, useRef, type ComponentType, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import archiveAssetId from '@assets/map/india.pmtiles';
import pageAssetId from '@assets/map/page.html';

export interface MapAssets {
  html: string;
  readArchiveRange: (offset: number, length: number) => Uint8Array;
}

export interface MapWebViewHandle {
  postMessage: (data: string) => void;
}

export interface MapWebViewProps {
  ref: Ref<MapWebViewHandle>;
  html: string;
  onMessage: (data: string) => void;
  /** The page's process has ended. Android cannot reuse the view afterwards. */
  onTerminate: () => void;
}

/** The capabilities that the offline map needs. */
export interface MapServices {
  loadAssets: () => Promise<MapAssets>;
  WebView: ComponentType<MapWebViewProps>;
}

let loadedAssets: MapAssets | undefined;

/** In a release build, `downloadAsync` at most copies the bundled file to the cache directory. */
async function getAssetFile(assetId: number): Promise<File> {
  const { localUri } = await Asset.fromModule(assetId).downloadAsync();
  return new File(localUri!);
}

async function openAssets(): Promise<MapAssets> {
  const [page, archive] = await Promise.all([
    getAssetFile(pageAssetId),
    getAssetFile(archiveAssetId),
  ]);
  const html = await page.text();
  // The handle is never closed, so reads still succeed after Android clears the cache directory.
  const handle = archive.open(FileMode.ReadOnly);
  return {
    html,
    // Reads are synchronous because they share the handle's offset.
    readArchiveRange(offset, length) {
      handle.offset = offset;
      return handle.readBytesSync(length);
    },
  };
}

async function loadAssets(): Promise<MapAssets> {
  loadedAssets ??= await openAssets();
  return loadedAssets;
}

function MapWebView({ ref, html, onMessage, onTerminate }: MapWebViewProps): ReactNode {
  const webViewRef = useRef<WebView<object>>(null);
  useImperativeHandle(
    ref,
    () => ({ postMessage: (data) => webViewRef.current?.postMessage(data) }),
    [],
  );
  return (
    <WebView<object>
      ref={webViewRef}
      source={{ html }}
      // The library opens a URL outside the whitelist in the browser, so the callback refuses instead.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={onTerminate}
      onRenderProcessGone={onTerminate}
      automaticallyAdjustContentInsets={false}
      overScrollMode="never"
      scrollEnabled={false}
      setBuiltInZoomControls={false}
      textZoom={100}
      style={styles.webView}
    />
  );
}

export const mapServices: MapServices = { loadAssets, WebView: MapWebView };

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
