import getPort from 'get-port';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../../server');
const READY_MESSAGE = 'Uvicorn running on';

export interface TemporaryServer {
  apiUrl: string;
  stopServer: () => Promise<void>;
}

/** Starts the dev API and worker on a free port, with a database that is dropped on exit. */
export async function startTemporaryServer({
  isSeeded,
}: {
  isSeeded: boolean;
}): Promise<TemporaryServer> {
  const port = await getPort();
  const server = spawn(
    path.join(SERVER_DIRECTORY, '.venv/bin/python'),
    ['-m', 'dev.serve', '--temporary', isSeeded ? '--seed' : '--no-seed'],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, API_HOST: '127.0.0.1', PORT: String(port) },
      stdio: ['ignore', 'ignore', 'pipe'],
    },
  );
  const exitEvent = once(server, 'close');

  await new Promise<void>((resolve, reject) => {
    let output = '';
    server.stderr.on('data', (chunk: Buffer) => {
      output += chunk.toString();
      if (chunk.includes('Traceback')) process.stderr.write(chunk);
      if (output.includes(READY_MESSAGE)) resolve();
    });
    exitEvent.then(() => reject(new Error(`The server exited during startup:\n${output}`)), reject);
  });

  return {
    apiUrl: `http://127.0.0.1:${port}`,
    async stopServer() {
      server.kill();
      await exitEvent;
    },
  };
}
