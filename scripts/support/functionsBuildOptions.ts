import type { BuildOptions } from 'esbuild';
import { dependencies } from '../../functions/package.json';

/** Inlines `@midpath/core` and `content/`, which the deployed package cannot install. */
export function getFunctionsBuildOptions(entryPath: string, outputPath: string): BuildOptions {
  return {
    entryPoints: [entryPath],
    outfile: outputPath,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    logLevel: 'warning',
  };
}
