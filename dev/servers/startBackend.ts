import { createWriteStream } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { context as createBuildContext } from 'esbuild';
import { getFunctionsBuildOptions } from '../../scripts/support/functionsBuildOptions';
import { publishCatalogues } from '../../scripts/support/publishCatalogues';
import { addCleanup, CommandError, startProcess } from '../../scripts/support/runCommand';
import { LOOPBACK_HOST, PROJECT_ID, type Ports } from '../ports';
import { connectToEmulators } from './connectToEmulators';
import { requireBackendPrograms, requireFreePorts } from './prerequisites';
import { startMailServer, type ReceivedMail } from './startMailServer';

interface BackendOptions {
  ports: Ports;
  /** The address on which Auth, Firestore and Functions listen. */
  listenHost?: string;
  /** Where data is kept between runs. Without it, each run starts empty. */
  dataDirectory?: string;
  onMail?: (mail: ReceivedMail) => void;
}

function buildFirebaseConfig({ ports, listenHost = LOOPBACK_HOST }: BackendOptions): object {
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'dev/functions', runtime: 'nodejs22' },
    emulators: {
      auth: { host: listenHost, port: ports.auth },
      firestore: {
        host: listenHost,
        port: ports.firestore,
        websocketPort: ports.firestoreWebsocket,
      },
      functions: { host: listenHost, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      // Tests isolate themselves with project ids of their own.
      singleProjectMode: false,
    },
  };
}

async function watchDevFunctions(): Promise<void> {
  const buildContext = await createBuildContext(
    getFunctionsBuildOptions('dev/functions/index.ts', 'dev/functions/lib/index.js'),
  );
  addCleanup(() => buildContext.dispose());
  await buildContext.rebuild();
  await buildContext.watch();
}

async function startEmulators(options: BackendOptions): Promise<void> {
  const { ports, dataDirectory } = options;
  const runDirectory = path.resolve(`.cache/emulators-${ports.app}`);
  const logPath = path.join(runDirectory, 'output.log');
  await mkdir(runDirectory, { recursive: true });

  // The Firebase CLI takes ports only from a config file, and takes that file's directory as the project root.
  const configPath = `.firebase-emulators-${ports.app}.json`;
  await writeFile(configPath, JSON.stringify(buildFirebaseConfig(options)));
  addCleanup(() => rm(configPath, { force: true }));

  const cliArguments = [
    'emulators:start',
    '--only',
    'auth,firestore,functions',
    '--project',
    PROJECT_ID,
    '--config',
    configPath,
  ];
  if (dataDirectory) {
    await mkdir(dataDirectory, { recursive: true });
    cliArguments.push('--import', dataDirectory, '--export-on-exit');
  }
  const emulators = startProcess('firebase', cliArguments, {
    stdio: ['ignore', 'pipe', 'pipe'],
    // In its own process group the CLI gets one SIGINT, from the cleanup. A second would skip the data export.
    detached: true,
    env: {
      MIDPATH_PORT_BASE: String(ports.app),
      TMPDIR: runDirectory,
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      NO_UPDATE_NOTIFIER: '1',
      CI: 'true',
    },
  });
  const log = createWriteStream(logPath);
  emulators.stderr?.pipe(log, { end: false });
  emulators.stdout?.pipe(log, { end: false });

  await new Promise<void>((resolve, reject) => {
    emulators.once('exit', () => reject(new CommandError(`The emulators stopped. See ${logPath}`)));
    if (!emulators.stdout) return;
    createInterface(emulators.stdout).on('line', (line) => {
      if (line.includes('Failed to load function'))
        reject(new CommandError(`The functions failed to load. See ${logPath}`));
      if (line.includes('All emulators ready')) resolve();
    });
  });
}

/** Starts the emulators and the mail server, and publishes the catalogues. They stop when the command ends. */
export async function startBackend(options: BackendOptions): Promise<void> {
  const { app, ...backendPorts } = options.ports;
  requireBackendPrograms();
  await requireFreePorts(Object.values(backendPorts));
  console.log('Starting the Firebase emulators…');
  await watchDevFunctions();
  await startMailServer(options.ports, options.onMail);
  await startEmulators(options);
  await publishCatalogues(connectToEmulators(options.ports).database);
}
