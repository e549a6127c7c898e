import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';
import { computeSha256 } from '../shared/computeSha256';
import { computeHmac, type CodeRequest, type SignInDependencies } from './SignInContext';

/**
 * How a caller relates to a challenge: it holds the challenge id, or has only the address. Each
 * group has its own attempts, so nobody can use up the requester's.
 */
export type CallerGroup = 'requester' | 'sameSubnet' | 'otherSubnet';

interface ChallengeHashes {
  recipientHash: string;
  subnetHash: string;
  codeHash: string;
}

/** The server-only document of one mailed code. */
export interface Challenge extends ChallengeHashes {
  attemptCounts: Record<CallerGroup, number>;
  expiresAt: number;
}

export function getChallenges(database: Firestore): CollectionReference {
  return database.collection('signInCodes');
}

export function getChallengeReference(database: Firestore, challengeId: string): DocumentReference {
  return getChallenges(database).doc(computeSha256(challengeId));
}

export function computeChallengeHashes(
  context: SignInDependencies,
  { action, email, network }: CodeRequest,
  code: string,
): ChallengeHashes {
  const recipientHash = computeHmac(context, 'recipient', `${action}:${email}`);
  return {
    recipientHash,
    subnetHash: computeHmac(context, 'subnet', `${recipientHash}:${network.subnet}`),
    codeHash: computeHmac(context, 'code', `${recipientHash}:${code}`),
  };
}
