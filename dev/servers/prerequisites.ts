import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { CommandError } from '../../scripts/support/runCommand';
import { LOOPBACK_HOST } from '../ports';

export function requireBackendPrograms(): void {
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new CommandError('java is not on PATH. The Firestore emulator needs Java 17 or later.');
  }
  if (!findProgram(['firebase'])) {
    throw new CommandError(
      'firebase is not on PATH. Install it with: npm install --global firebase-tools@14',
    );
  }
}

export async function requireFreePorts(ports: number[]): Promise<void> {
  for (const port of ports) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    await once(server, 'listening').catch(() => {
      throw new CommandError(
        `Port ${port} is in use. Stop the program that uses it, or set MIDPATH_PORT_BASE.`,
      );
    });
    await once(server.close(), 'close');
  }
}

export function findChromium(): string {
  const macPath = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';
  const executablePath =
    process.env.CHROMIUM_PATH ??
    findProgram(['chromium', 'chromium-browser', 'google-chrome', macPath]);
  if (!executablePath)
    throw new CommandError(
      'chromium is not on PATH. Install Chromium or Chrome, or set CHROMIUM_PATH.',
    );
  return executablePath;
}

function findProgram(names: string[]): string | undefined {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  return names
    .flatMap((name) => directories.map((directory) => path.resolve(directory, name)))
    .find((file) => existsSync(file));
}
