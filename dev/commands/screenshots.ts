import { parseArgs } from 'node:util';
import { runCommand, runProcess } from '../../scripts/support/runCommand';
import { getLocalAddress } from '../ports';
import { findChromium } from '../servers/prerequisites';
import { startBackend } from '../servers/startBackend';
import { startPreview } from '../servers/startPreview';

runCommand(async () => {
  const { values, positionals: fileFilters } = parseArgs({
    allowPositionals: true,
    options: {
      'all-sizes': { type: 'boolean' },
      'reuse-backend': { type: 'boolean' },
      'reuse-build': { type: 'boolean' },
      project: { type: 'string', default: 'screenshots' },
      grep: { type: 'string', default: '.' },
    },
  });
  const { ports } = getLocalAddress();
  findChromium();

  if (!values['reuse-backend']) await startBackend({ ports });
  await startPreview(ports, { shouldBuild: !values['reuse-build'] });
  await runProcess(
    'playwright',
    ['test', ...fileFilters, '--grep', values.grep, '--project', values.project],
    {
      env: { MIDPATH_ALL_SIZES: values['all-sizes'] ? '1' : '' },
    },
  );
});
