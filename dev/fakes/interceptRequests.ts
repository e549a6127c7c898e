import { BackendError, type Backend } from '@/services/backend/Backend';
import type { FakeNetwork } from './fakeDevice';

/** Receives the request's name, such as `commitOperations` or a callable's, and a function that sends it. */
export type RequestInterceptor = <Response>(
  name: string,
  sendRequest: () => Promise<Response>,
) => Promise<Response>;

/** Returns `backend` with every row request and callable passing through `intercept`. */
export function interceptRequests<Target extends Backend>(
  backend: Target,
  intercept: RequestInterceptor,
): Target {
  const overrides: Pick<Backend, 'callFunction' | 'createRemoteRows'> = {
    callFunction: (name, request, options) =>
      intercept(name, () => backend.callFunction(name, request, options)),
    createRemoteRows(uid) {
      const remoteRows = backend.createRemoteRows(uid);
      return {
        commitOperations: (operations) =>
          intercept('commitOperations', () => remoteRows.commitOperations(operations)),
        fetchChanges: (collection, cursor) =>
          intercept('fetchChanges', () => remoteRows.fetchChanges(collection, cursor)),
        fetchHistory: (collection, cursor) =>
          intercept('fetchHistory', () => remoteRows.fetchHistory(collection, cursor)),
      };
    },
  };
  return { ...backend, ...overrides };
}

/** Makes requests fail while `network` is offline, as in airplane mode. */
export function failRequestsWhileOffline<Target extends Backend>(
  backend: Target,
  network: FakeNetwork,
): Target {
  return interceptRequests(backend, (_name, sendRequest) =>
    network.isOnline ? sendRequest() : Promise.reject(new BackendError('unreachable')),
  );
}
