import { buildSync } from 'esbuild';
import { createHash } from 'node:crypto';
import path from 'node:path';

import { MOBILE_DIRECTORY } from './expo-export';

export const MAP_PAGE_PATH = path.join(MOBILE_DIRECTORY, 'assets/map/page.html');
export const MAP_ARCHIVE_PATH = path.join(MOBILE_DIRECTORY, 'assets/map/india.pmtiles');

function bundleSource(fileName: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(MOBILE_DIRECTORY, 'map-page', fileName)],
    bundle: true,
    minify: true,
    write: false,
    // Android phones whose system WebView is not updated need the older target.
    target: ['chrome74', 'safari16'],
    // Leaflet's style sheet refers to images of controls that the page does not use.
    loader: { '.png': 'empty' },
  });
  return outputFiles[0]!.text;
}

function createHashSource(content: string): string {
  return `'sha256-${createHash('sha256').update(content).digest('base64')}'`;
}

/** Returns one HTML document whose policy allows its own script and style sheet, and nothing else. */
export function buildMapPage(): string {
  const script = bundleSource('main.ts');
  const styleSheet = bundleSource('styles.css');
  const policy = [
    "default-src 'none'",
    "base-uri 'none'",
    "form-action 'none'",
    `script-src ${createHashSource(script)}`,
    `style-src ${createHashSource(styleSheet)}`,
  ].join('; ');
  return `<!doctype html>
<!-- Generated from mobile/map-page by mobile/dev/scripts/build-map-page.ts. Do not edit. -->
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">
<style>${styleSheet}</style>
</head>
<body>
<div id="map"></div>
<div id="center-pin" class="pin" hidden></div>
<div id="footer"><div id="attribution"></div></div>
<script>${script}</script>
</body>
</html>
`;
}
