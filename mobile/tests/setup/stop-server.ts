import { rmSync } from 'node:fs';

export default async function stopServer() {
  rmSync(process.env.TEST_REGION_DIRECTORY!, { recursive: true });
  await globalThis.temporaryServer.stopServer();
}
