import type { CallableErrorDetails, CallableResponse, CallableName } from '@midpath/core';
import type { Firestore } from 'firebase-admin/firestore';
import {
  HttpsError,
  type CallableFunction,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import { ValidationError, type Schema } from 'yup';
import { getDeletionMarkers } from './deletionMarkers';

/** A group of functions in which each named callable returns the response type that `core` declares. */
export type CallableFunctions<Names extends CallableName> = {
  [Name in Names]: CallableFunction<unknown, Promise<CallableResponse<Name>>>;
} & Record<string, unknown>;

/** Builds an expected error. The app shows its own text for `details.reason`. */
export function createCallableError(
  code: FunctionsErrorCode,
  message: string,
  details: CallableErrorDetails,
): HttpsError {
  return new HttpsError(code, message, details);
}

export function parseRequest<Value>(schema: Schema<Value>, data: unknown): Value {
  try {
    return schema.validateSync(data, { stripUnknown: true });
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    // yup's own message can quote the rejected value, which may be personal.
    const message = `${error.path || 'request'} failed the ${error.type} check`;
    throw createCallableError('invalid-argument', message, { reason: 'invalidRequest' });
  }
}

/** A deleted user's ID token stays valid for up to an hour, so every caller is checked against the marker. */
export async function isAccountDeleted(database: Firestore, uid: string): Promise<boolean> {
  return (await getDeletionMarkers(database).doc(uid).get()).exists;
}

export function getCallerUid(request: Pick<CallableRequest, 'auth'>): string {
  if (!request.auth) {
    throw createCallableError('unauthenticated', 'request.auth is missing', {
      reason: 'signedOut',
    });
  }
  return request.auth.uid;
}

/** Returns the caller's uid. Throws if the caller is signed out or the account is deleted. */
export async function requireActiveUser(
  database: Firestore,
  request: Pick<CallableRequest, 'auth'>,
): Promise<string> {
  const uid = getCallerUid(request);
  if (await isAccountDeleted(database, uid)) {
    throw createCallableError('permission-denied', 'the account is deleted', {
      reason: 'accountDeleted',
    });
  }
  return uid;
}
