import { randomUUID } from 'node:crypto';
import { getLocalAddress } from '@dev/ports';
import { connectToEmulators } from '@dev/servers/connectToEmulators';

const contexts = [];

afterAll(() => Promise.all(contexts.map(({ database }) => database.terminate())));

/** Returns a `ServerContext` on the project that the emulated functions and triggers use. */
export function createSharedContext(projectId) {
  const context = connectToEmulators(getLocalAddress().ports, projectId);
  contexts.push(context);
  return context;
}

/** Returns a `ServerContext` on an empty project where no trigger fires, for calling a handler directly. */
export function createIsolatedContext() {
  return createSharedContext(`demo-${randomUUID().slice(0, 18)}`);
}
