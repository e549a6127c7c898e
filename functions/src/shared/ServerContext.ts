import { initializeApp, type App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import type { GlobalOptions } from 'firebase-functions/options';

/** What every handler receives. Tests pass the emulators and their own clock. */
export interface ServerContext {
  database: Firestore;
  auth: Auth;
  getNow: () => number;
}

/** The Secret Manager secrets that a group of functions reads. The dev entry passes none. */
export type Secrets = NonNullable<GlobalOptions['secrets']>;

export function createServerContext(app: App = initializeApp()): ServerContext {
  return { database: getFirestore(app), auth: getAuth(app), getNow: Date.now };
}
