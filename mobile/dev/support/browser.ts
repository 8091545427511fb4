import { chromium, type Browser } from 'playwright-core';
import which from 'which';

/** Launches the browser at CHROMIUM_PATH, or else `chromium` on the PATH. */
export async function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? (await which('chromium')),
  });
}
