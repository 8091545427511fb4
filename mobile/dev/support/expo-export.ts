import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const MOBILE_DIRECTORY = path.resolve(__dirname, '../..');

/** Runs `expo export` in `projectDirectory` and returns the output directory. */
export async function exportBundles(projectDirectory: string, options: string[]): Promise<string> {
  await promisify(execFile)('npx', ['expo', 'export', ...options], {
    cwd: projectDirectory,
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.org', ...process.env },
  });
  return path.join(projectDirectory, 'dist');
}
