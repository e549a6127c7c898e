import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { DAY_MS, getRowPath } from '@midpath/core';
import { doc, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore';
import { getLocalAddress } from '@dev/ports';

let environment;

beforeAll(async () => {
  const { host, ports } = getLocalAddress();
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: { host, port: ports.firestore, rules: readFileSync('firestore.rules', 'utf8') },
  });
});

beforeEach(() => environment.clearFirestore());
afterAll(() => environment.cleanup());

const databases = new Map();

/** Returns Firestore as `uid` with these token claims sees it, or signed out if `uid` is null. */
export function getDatabase(uid, claims = {}) {
  const key = JSON.stringify([uid, claims]);
  if (!databases.has(key)) {
    const context =
      uid === null
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(uid, claims);
    databases.set(key, context.firestore());
  }
  return databases.get(key);
}

/** Writes a document as the server does, without the rules. */
export function seedDocument(path, data) {
  return environment.withSecurityRulesDisabled((context) =>
    setDoc(doc(context.firestore(), path), data),
  );
}

export function seedRow(collection, row) {
  return seedDocument(getRowPath(row.userId, collection, row.id), row);
}

export function seedEntitlement(uid, { active = true, expiresAt = Date.now() + DAY_MS } = {}) {
  return seedDocument(`users/${uid}/entitlements/current`, { plan: 'month', active, expiresAt });
}

/** Writes `row` to its owner's path as a phone does. */
export function writeRow(database, collection, row) {
  return setDoc(doc(database, getRowPath(row.userId, collection, row.id)), {
    syncedAt: serverTimestamp(),
    ...row,
  });
}
