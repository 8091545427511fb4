/** Exports the Android and iOS production bundles. Fails if they contain dev code or lack the map. */
import { globSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { exportBundles, MOBILE_DIRECTORY } from '../support/expo-export';
import { MAP_ARCHIVE_PATH, MAP_PAGE_PATH } from '../support/map-page-build';

interface ExportMetadata {
  fileMetadata: Record<string, { assets: { path: string }[] }>;
}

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

function checkMapAssets(outputDirectory: string, platform: string): void {
  const { fileMetadata } = JSON.parse(
    readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'),
  ) as ExportMetadata;
  const exportedAssets = (fileMetadata[platform]?.assets ?? []).map((asset) =>
    readFileSync(path.join(outputDirectory, asset.path)),
  );
  for (const sourcePath of [MAP_ARCHIVE_PATH, MAP_PAGE_PATH]) {
    const expectedContent = readFileSync(sourcePath);
    if (!exportedAssets.some((content) => content.equals(expectedContent)))
      throw new Error(`The ${platform} export does not contain ${sourcePath}`);
  }
  console.log(`${platform}: contains the map archive and page`);
}

async function main(): Promise<void> {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const outputDirectory = await exportBundles(MOBILE_DIRECTORY, [
    ...platformOptions,
    '--source-maps',
  ]);
  for (const platform of PLATFORMS) {
    checkBundle(outputDirectory, platform);
    checkMapAssets(outputDirectory, platform);
  }
}

void main();
