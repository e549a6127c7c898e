import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { CommandError, runCommand, runProcess } from './support/runCommand';

const OUTPUT_DIRECTORY = '.cache/production';
const PLATFORMS = ['ios', 'android'];
const DEV_MODULE_PATTERN = /^\/?(dev|tests)\/|\/__tests__\//;

// Exports the production bundles, and fails if one contains development code.
runCommand(async () => {
  // The Hermes compiler has no Linux build for Arm.
  const hasBytecode = process.platform !== 'linux' || process.arch === 'x64';
  const exportArguments = ['export', '--source-maps', 'external', '--output-dir', OUTPUT_DIRECTORY];
  await runProcess('expo', hasBytecode ? exportArguments : [...exportArguments, '--no-bytecode'], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  const { fileMetadata } = JSON.parse(
    await readFile(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'),
  );
  for (const platform of PLATFORMS) {
    const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
    const { sources }: { sources: string[] } = JSON.parse(
      await readFile(`${bundlePath}.map`, 'utf8'),
    );
    if (!sources.includes('/src/App.tsx'))
      throw new CommandError(
        `The ${platform} source map has no /src/App.tsx, so its paths cannot be checked.`,
      );
    const devModules = sources.filter((source) => DEV_MODULE_PATTERN.test(source));
    if (devModules.length > 0)
      throw new CommandError(`The ${platform} bundle contains ${devModules.join(', ')}`);
    const megabytes = ((await stat(bundlePath)).size / 1e6).toFixed(2);
    console.log(
      `${platform}: ${megabytes} MB of ${hasBytecode ? 'bytecode' : 'JavaScript'}, ${sources.length} modules, none from dev/`,
    );
  }
});
