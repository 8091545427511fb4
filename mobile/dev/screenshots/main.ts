/** Captures the screens in a browser at phone size. mobile/dev/README.md lists the options. */
import getPort from 'get-port';
import { globSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { parseArgs } from 'node:util';
import sirv from 'sirv';

import { captureScene, type CaptureOptions } from './capture';
import type { CreateScenes, Scene } from './scene';
import { signIn } from '../support/accounts';
import { launchBrowser } from '../support/browser';
import { exportBundles, MOBILE_DIRECTORY } from '../support/expo-export';
import { startTemporaryServer } from '../support/temporary-server';

const { values: options } = parseArgs({
  options: {
    language: { type: 'string', default: 'en' },
    dark: { type: 'boolean', default: false },
    'font-scale': { type: 'string', default: '1' },
    'full-height': { type: 'boolean', default: false },
    only: { type: 'string', default: '' },
  },
});

async function loadScenes(apiUrl: string): Promise<Scene[]> {
  const context = {
    apiUrl,
    homeowner: await signIn(apiUrl, '9000001001'),
    professional: await signIn(apiUrl, '9000001101'),
    applicant: await signIn(apiUrl, '9000001102'),
  };
  const scenes = [];
  for (const modulePath of globSync(path.join(__dirname, 'scenes/*.ts')).sort()) {
    const { createScenes } = (await import(modulePath)) as { createScenes: CreateScenes };
    scenes.push(...(await createScenes(context)));
  }
  return scenes.filter(({ name }) => new RegExp(options.only).test(name));
}

/** Uses a new database for each language, because scenes change the data. */
async function captureLanguage(appUrl: string, language: string): Promise<void> {
  const colorScheme = options.dark ? 'dark' : 'light';
  const outputDirectory = path.resolve(
    MOBILE_DIRECTORY,
    `../screenshots/${language}-${colorScheme}`,
  );
  const browser = await launchBrowser();
  const { apiUrl, stopServer } = await startTemporaryServer({ isSeeded: true });
  const captureOptions: CaptureOptions = {
    appUrl,
    apiUrl,
    language,
    colorScheme,
    outputDirectory,
    fontScale: Number(options['font-scale']),
    isFullHeight: options['full-height'],
  };
  try {
    const scenes = await loadScenes(apiUrl);
    for (const scene of scenes) {
      await captureScene(browser, scene, captureOptions).catch((error: unknown) => {
        console.error(`Scene ${scene.name} failed: ${String(error)}`);
        process.exitCode = 1;
      });
    }
    console.log(`Captured ${scenes.length} scenes in ${outputDirectory}`);
  } finally {
    await Promise.all([browser.close(), stopServer()]);
  }
}

async function main(): Promise<void> {
  const webDirectory = await exportBundles(path.join(MOBILE_DIRECTORY, 'dev'), [
    '--platform',
    'web',
  ]);
  const port = await getPort();
  createServer(sirv(webDirectory, { single: true }))
    .listen(port, '127.0.0.1')
    .unref();
  for (const language of options.language.split(',')) {
    await captureLanguage(`http://127.0.0.1:${port}`, language);
  }
}

void main();
