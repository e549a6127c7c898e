import { MAX_GRANT_COUNT } from '@midpath/core';
import type { FunctionsErrorCode, HttpsError } from 'firebase-functions/https';
import { createCallableError } from '../shared/callables';

const ERRORS = {
  notProvider: ['permission-denied', 'the caller does not have the provider role'],
  notShared: ['permission-denied', 'no active grant covers the request'],
  sharingPaused: ['permission-denied', 'the grant is paused because the entitlement ended'],
  notEntitled: ['permission-denied', 'the request needs an active entitlement'],
  invalidCode: ['not-found', 'code is unknown, used or expired'],
  unknownProvider: ['not-found', 'npi is not in the registry'],
  alreadyAdded: ['already-exists', 'the provider already has a grant'],
  tooManyGrants: ['resource-exhausted', `the account already has ${MAX_GRANT_COUNT} grants`],
  tooManyRows: ['resource-exhausted', 'one read of client rows exceeds MAX_ROWS_PER_READ'],
  grantChanged: ['failed-precondition', 'the grant is not in the state that the request needs'],
  searchRefused: ['invalid-argument', 'the registry refused the search terms'],
  directoryUnavailable: ['unavailable', 'the registry returned no usable response'],
} satisfies Record<string, [FunctionsErrorCode, string]>;

export function createSharingError(reason: keyof typeof ERRORS): HttpsError {
  const [code, message] = ERRORS[reason];
  return createCallableError(code, message, { reason });
}
