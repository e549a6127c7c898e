import { readFile, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';
import { extractWorkspaceLockfile } from './support/extractWorkspaceLockfile';
import { getFunctionsBuildOptions } from './support/functionsBuildOptions';
import { runCommand } from './support/runCommand';

runCommand(async () => {
  await build(getFunctionsBuildOptions('functions/src/index.ts', 'functions/lib/index.js'));

  // Cloud Build receives only `functions/`, and without a lockfile there installs the newest versions.
  const rootLockfile = JSON.parse(await readFile('package-lock.json', 'utf8'));
  const lockfile = extractWorkspaceLockfile(rootLockfile, 'functions');
  await writeFile('functions/package-lock.json', JSON.stringify(lockfile, null, 2));
});
