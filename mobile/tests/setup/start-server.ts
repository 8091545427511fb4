import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startTemporaryServer } from '../../dev/support/temporary-server';

export default async function startServer() {
  globalThis.temporaryServer = await startTemporaryServer({ isSeeded: false });
  process.env.TEST_API_URL = globalThis.temporaryServer.apiUrl;
  process.env.TEST_REGION_DIRECTORY = mkdtempSync(path.join(tmpdir(), 'aangan-regions-'));
}
