import { randomUUID } from 'node:crypto';
import {
  listOpenAssignments,
  satisfiesAssignment,
  type AssessmentAssignment,
  type AssessmentResponse,
  type CallableRequest,
  type Provider,
  type Row,
  type ShareGrant,
} from '@midpath/core';
import { addSyncedAt, buildRowDocument, getRowCollection, getRowReference } from '../shared/rows';
import type { ServerContext } from '../shared/ServerContext';
import { listCurrentGrants, requireActiveGrant, type GrantKey } from './grants';
import { runWriteTransaction, type TransactionContext } from './SharingContext';

async function listLiveRows<Name extends 'assessmentAssignments' | 'assessmentResponses'>(
  { database, transaction }: TransactionContext,
  uid: string,
  collection: Name,
): Promise<Row<Name>[]> {
  const query = getRowCollection(database, uid, collection).where('deletedAt', '==', null);
  return (await transaction.get(query)).docs.map((document) => document.data() as Row<Name>);
}

export async function listProviderAssignments(
  context: TransactionContext,
  { userId, providerId }: GrantKey,
): Promise<AssessmentAssignment[]> {
  const assignments = await listLiveRows(context, userId, 'assessmentAssignments');
  return assignments.filter((assignment) => assignment.providerId === providerId);
}

export function deleteAssignment(
  { database, transaction, getNow }: TransactionContext,
  { userId, id }: AssessmentAssignment,
): void {
  transaction.update(
    getRowReference(database, userId, 'assessmentAssignments', id),
    addSyncedAt({ updatedAt: getNow(), deletedAt: getNow() }),
  );
}

/** Does nothing while the same assessment is open, so a retry is harmless. */
export async function assignAssessment(
  server: ServerContext,
  provider: Provider,
  { clientId, assessmentId }: CallableRequest<'assignAssessment'>,
): Promise<null> {
  await runWriteTransaction(server, async (context) => {
    const grant = await requireActiveGrant(context, { userId: clientId, providerId: provider.id });
    const openAssignments = listOpenAssignments(
      await listProviderAssignments(context, grant),
      await listLiveRows(context, clientId, 'assessmentResponses'),
      [grant],
    );
    if (openAssignments.some((assignment) => assignment.assessmentId === assessmentId)) return;

    const id = randomUUID();
    context.transaction.create(
      getRowReference(context.database, clientId, 'assessmentAssignments', id),
      buildRowDocument<'assessmentAssignments'>(
        { uid: clientId, id, now: context.getNow() },
        { assessmentId, providerId: provider.id, providerName: provider.name },
      ),
    );
  });
  return null;
}

function hasReachedProvider(response: AssessmentResponse, grant: ShareGrant): boolean {
  return grant.live || response.createdAt <= (grant.sentAt.assessments ?? 0);
}

/**
 * A response names at most one assignment, and a portal lists any other as open. This deletes
 * those others once their provider can read the response. Idempotent.
 */
export function deleteSatisfiedAssignments(server: ServerContext, uid: string): Promise<void> {
  return runWriteTransaction(server, async (context) => {
    const assignments = await listLiveRows(context, uid, 'assessmentAssignments');
    if (assignments.length === 0) return;
    const responses = await listLiveRows(context, uid, 'assessmentResponses');
    const grants = await listCurrentGrants(context, uid);
    const namedIds = new Set(responses.map(({ assignmentId }) => assignmentId));

    for (const assignment of assignments) {
      const grant = grants.find(({ providerId }) => providerId === assignment.providerId);
      if (!grant || namedIds.has(assignment.id)) continue;
      const isSatisfied = responses.some(
        (response) =>
          satisfiesAssignment(response, assignment, grant) && hasReachedProvider(response, grant),
      );
      if (isSatisfied) deleteAssignment(context, assignment);
    }
  });
}
