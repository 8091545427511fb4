/** Exports the production bundles for Android and iOS, and fails if they contain dev code. */
import { globSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { exportBundles, MOBILE_DIRECTORY } from '../support/expo-export';

const PLATFORMS = ['android', 'ios'];
const DEV_SOURCE = /(^|\/)mobile\/(dev|tests)\//;

function checkBundle(outputDirectory: string, platform: string): void {
  const [bundlePath] = globSync(path.join(outputDirectory, `_expo/static/js/${platform}/*.hbc`));
  if (!bundlePath) throw new Error(`No ${platform} bundle in ${outputDirectory}`);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  // If source paths had another form, DEV_SOURCE would match nothing and the check would pass.
  if (!sources.some((source) => source.endsWith('mobile/src/App.tsx'))) {
    throw new Error(`The ${platform} source map does not list mobile/src/App.tsx`);
  }
  const devSources = sources.filter((source) => DEV_SOURCE.test(source));
  if (devSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}`);
  const megabytes = statSync(bundlePath).size / 2 ** 20;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode, no dev sources`);
}

async function main(): Promise<void> {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const outputDirectory = await exportBundles(MOBILE_DIRECTORY, [
    ...platformOptions,
    '--source-maps',
  ]);
  for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
}

void main();
