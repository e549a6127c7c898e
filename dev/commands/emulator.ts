import { CommandError, runCommand, runProcess } from '../../scripts/support/runCommand';
import { DEV_PORT_BASE, getLocalAddress, PROJECT_ID } from '../ports';
import { getEmulatorEnvironment } from '../servers/connectToEmulators';

// Runs an operator script against the emulators of `npm run dev`: npm run emulator -- import:meditations feed.xml
runCommand(async () => {
  const [scriptName, ...scriptArguments] = process.argv.slice(2);
  if (!scriptName) throw new CommandError('Usage: npm run emulator -- <npm script> [arguments]');
  const { host, ports } = getLocalAddress(DEV_PORT_BASE);
  await fetch(`http://${host}:${ports.firestore}`).catch(() => {
    throw new CommandError(
      `No Firestore emulator answers on port ${ports.firestore}. Start it with: npm run dev`,
    );
  });
  await runProcess(
    'npm',
    ['run', '--silent', scriptName, '--', '--project', PROJECT_ID, ...scriptArguments],
    { env: getEmulatorEnvironment(ports) },
  );
});
