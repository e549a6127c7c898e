import { build } from 'esbuild';
import { getFunctionsBuildOptions } from './support/functionsBuildOptions';
import { runCommand } from './support/runCommand';

runCommand(async () => {
  await build(getFunctionsBuildOptions('functions/src/index.ts', 'functions/lib/index.js'));
});
