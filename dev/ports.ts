export const PROJECT_ID = 'demo-midpath';
export const LOOPBACK_HOST = '127.0.0.1';

export const DEV_PORT_BASE = 8081;
const TEST_PORT_BASE = 19100;

const PORT_NAMES = [
  'app',
  'inbox',
  'smtp',
  'auth',
  'firestore',
  'firestoreWebsocket',
  'functions',
  'hub',
  'logging',
  'eventarc',
  'tasks',
] as const;

export type Ports = Record<(typeof PORT_NAMES)[number], number>;

export interface BackendAddress {
  host: string;
  ports: Ports;
}

/** One run uses consecutive ports, so the app finds the emulators from the port that served it. */
export function listPorts(portBase: number): Ports {
  return Object.fromEntries(PORT_NAMES.map((name, index) => [name, portBase + index])) as Ports;
}

/** The address of the backend that tests, screenshots and benchmarks use. `MIDPATH_PORT_BASE` moves it. */
export function getLocalAddress(defaultPortBase = TEST_PORT_BASE): BackendAddress {
  return {
    host: LOOPBACK_HOST,
    ports: listPorts(Number(process.env.MIDPATH_PORT_BASE ?? defaultPortBase)),
  };
}

export function getFunctionsUrl({ host, ports }: BackendAddress): string {
  return `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1`;
}
