import { runCommand } from '../../scripts/support/runCommand';
import { getLocalAddress } from '../ports';
import { startBackend } from '../servers/startBackend';

runCommand(async () => {
  await startBackend(getLocalAddress());
  console.log(
    'The test backend is ready. Run `npx jest <path>` in another terminal; Ctrl-C stops it.',
  );
  await new Promise(() => undefined);
});
