import { timingSafeEqual } from 'node:crypto';
import { FieldValue, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import { createCallableError } from '../shared/callables';
import {
  computeChallengeHashes,
  getChallengeReference,
  getChallenges,
  type CallerGroup,
  type Challenge,
} from './challenges';
import type { CodeRequest, SignInContext } from './SignInContext';

const MAX_ATTEMPTS_PER_GROUP = 5;

export interface CodeAttempt extends CodeRequest {
  code: string;
  /** Null if the caller lost it, as when the app restarted while the user read their mail. */
  challengeId: string | null;
}

interface Candidate {
  reference: DocumentReference;
  group: CallerGroup;
  hasAttemptsLeft: boolean;
  isMatch: boolean;
}

type CodeResult = 'accepted' | 'wrongCode' | 'expiredCode' | 'tooManyAttempts';

/** Returns the challenge that `challengeId` names or, without one, every unexpired one of the address. */
async function listCandidates(
  context: SignInContext,
  transaction: Transaction,
  attempt: CodeAttempt,
): Promise<Candidate[]> {
  const { database, getNow } = context;
  const { recipientHash, subnetHash, codeHash } = computeChallengeHashes(
    context,
    attempt,
    attempt.code,
  );
  const documents = attempt.challengeId
    ? [await transaction.get(getChallengeReference(database, attempt.challengeId))]
    : (await transaction.get(getChallenges(database).where('recipientHash', '==', recipientHash)))
        .docs;

  return documents.flatMap((document) => {
    const challenge = document.data() as Challenge | undefined;
    if (challenge?.recipientHash !== recipientHash || challenge.expiresAt <= getNow()) return [];
    const subnetGroup = challenge.subnetHash === subnetHash ? 'sameSubnet' : 'otherSubnet';
    const group = attempt.challengeId ? 'requester' : subnetGroup;
    return {
      reference: document.ref,
      group,
      hasAttemptsLeft: challenge.attemptCounts[group] < MAX_ATTEMPTS_PER_GROUP,
      isMatch: timingSafeEqual(Buffer.from(codeHash), Buffer.from(challenge.codeHash)),
    };
  });
}

/** Returns a failure instead of throwing, because a throw would roll back the attempt counts. */
function recordAttempt(transaction: Transaction, candidates: Candidate[]): CodeResult {
  const openCandidates = candidates.filter(({ hasAttemptsLeft }) => hasAttemptsLeft);
  const match = openCandidates.find(({ isMatch }) => isMatch);
  if (match) {
    transaction.delete(match.reference);
    return 'accepted';
  }
  for (const { reference, group } of openCandidates) {
    transaction.update(reference, `attemptCounts.${group}`, FieldValue.increment(1));
  }
  // The reason ignores other subnets' codes, so it cannot show a stranger that someone is signing in.
  const ownCandidates = candidates.filter(({ group }) => group !== 'otherSubnet');
  if (ownCandidates.length === 0) return 'expiredCode';
  return ownCandidates.some(({ hasAttemptsLeft }) => hasAttemptsLeft)
    ? 'wrongCode'
    : 'tooManyAttempts';
}

/** Uses up a mailed code, or throws with the reason why it was refused. */
export async function consumeCode(context: SignInContext, attempt: CodeAttempt): Promise<void> {
  const result = await context.database.runTransaction(async (transaction) =>
    recordAttempt(transaction, await listCandidates(context, transaction, attempt)),
  );
  if (result !== 'accepted') {
    throw createCallableError('permission-denied', `code was refused: ${result}`, {
      reason: result,
    });
  }
}
