/** Renders the app's icons from assets/logo.svg. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { launchBrowser } from '../support/browser';
import { MOBILE_DIRECTORY } from '../support/expo-export';

const ASSET_DIRECTORY = path.join(MOBILE_DIRECTORY, 'assets');

const ICONS = [
  { name: 'logo', size: 512, style: '' },
  { name: 'icon', size: 1024, style: 'padding: 16%; background: white' },
  // Android's masks can crop everything outside the central 61%.
  { name: 'adaptive-icon', size: 1024, style: 'padding: 27%' },
  // Android uses only the alpha channel of a notification icon.
  { name: 'notification-icon', size: 96, style: 'filter: brightness(0) invert(1)' },
];

async function main(): Promise<void> {
  const logo = readFileSync(path.join(ASSET_DIRECTORY, 'logo.svg'), 'utf8');
  const browser = await launchBrowser();
  for (const { name, size, style } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin: 0"><div style="${style}">${logo}</div>`);
    await page.screenshot({
      path: path.join(ASSET_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

void main();
