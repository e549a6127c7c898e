import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { createServerContext, type ServerContext } from '../../functions/src/shared/ServerContext';
import { LOOPBACK_HOST, PROJECT_ID, type Ports } from '../ports';

export function getEmulatorEnvironment(ports: Ports): Record<string, string> {
  return {
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}

/** Points this process's Admin SDK at the emulators. Triggers fire only for the default `projectId`. */
export function connectToEmulators(ports: Ports, projectId = PROJECT_ID): ServerContext {
  Object.assign(process.env, getEmulatorEnvironment(ports));
  return createServerContext(initializeApp({ projectId }, randomUUID()));
}
