import { runCommand, runProcess } from '../../scripts/support/runCommand';
import { getLocalAddress } from '../ports';
import { findChromium } from '../servers/prerequisites';
import { startBackend } from '../servers/startBackend';
import { startPreview } from '../servers/startPreview';

// Arguments go to Jest, and skip the browser tests: npm test -- src/features/today
runCommand(async () => {
  const jestArguments = process.argv.slice(2);
  const runsBrowserTests = jestArguments.length === 0;
  const { ports } = getLocalAddress();
  if (runsBrowserTests) findChromium();

  await startBackend({ ports });
  await runProcess('jest', jestArguments);
  if (!runsBrowserTests) return;
  await startPreview(ports);
  await runProcess('playwright', ['test', '--project', 'e2e']);
});
