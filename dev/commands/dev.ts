import { parseArgs } from 'node:util';
import { runCommand, runProcess } from '../../scripts/support/runCommand';
import { DEV_PORT_BASE, getLocalAddress } from '../ports';
import { requireFreePorts } from '../servers/prerequisites';
import { startBackend } from '../servers/startBackend';

runCommand(async () => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
  const { host, ports } = getLocalAddress(DEV_PORT_BASE);
  await requireFreePorts([ports.app]);
  await startBackend({
    ports,
    listenHost: values.lan ? '0.0.0.0' : host,
    dataDirectory: 'dev/.data',
    onMail: ({ to, text }) => console.log(`Mail to ${to}: ${text.split('\n')[0]}`),
  });

  console.log(`
  App and test logins   http://localhost:${ports.app}
  Sign-in mail          http://localhost:${ports.inbox} (also printed here)
  On a phone            ${values.lan ? 'scan the QR code with a development build' : 'npm run dev -- --lan'}

  Ctrl-C stops everything and keeps the data in dev/.data.
`);
  const expoArguments = [
    'start',
    'dev',
    '--dev-client',
    '--scheme',
    'midpath',
    '--port',
    String(ports.app),
  ];
  const hasDisplay = process.platform !== 'linux' || Boolean(process.env.DISPLAY);
  await runProcess('expo', [...expoArguments, values.lan ? '--lan' : '--localhost'], {
    env: { EXPO_UNSTABLE_HEADLESS: hasDisplay ? '0' : '1' },
  });
});
