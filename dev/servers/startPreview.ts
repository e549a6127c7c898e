import { once } from 'node:events';
import path from 'node:path';
import express from 'express';
import { runProcess } from '../../scripts/support/runCommand';
import { LOOPBACK_HOST, type Ports } from '../ports';
import { requireFreePorts } from './prerequisites';

const OUTPUT_DIRECTORY = '.cache/preview';

/** Builds the dev entry for the browser and serves it on `ports.app`. */
export async function startPreview(ports: Ports, { shouldBuild = true } = {}): Promise<void> {
  await requireFreePorts([ports.app]);
  if (shouldBuild) {
    console.log('Building the browser preview…');
    await runProcess(
      'expo',
      ['export', '--platform', 'web', '--no-minify', '--output-dir', OUTPUT_DIRECTORY],
      {
        cwd: 'dev',
        stdio: ['ignore', 'ignore', 'inherit'],
      },
    );
  }
  const server = express().use(
    express.static(path.resolve('dev', OUTPUT_DIRECTORY), { dotfiles: 'allow' }),
  );
  await once(server.listen(ports.app, LOOPBACK_HOST), 'listening');
}
