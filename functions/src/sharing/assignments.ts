import { randomUUID } from 'node:crypto';
import {
  listOpenAssignments,
  type AssessmentAssignment,
  type AssessmentResponse,
  type CallableRequest,
  type Provider,
} from '@midpath/core';
import { buildRowDocument, getRowCollection, getRowReference } from '../shared/rows';
import type { ServerContext } from '../shared/ServerContext';
import { requireActiveGrant, type GrantKey } from './grants';
import { runWriteTransaction, type TransactionContext } from './SharingContext';

/** Returns the provider's assignments that no response has completed. */
export async function readOpenAssignments(
  { database, transaction }: TransactionContext,
  { userId, providerId }: GrantKey,
): Promise<AssessmentAssignment[]> {
  const assignments = await transaction.get(
    getRowCollection(database, userId, 'assessmentAssignments')
      .where('providerId', '==', providerId)
      .where('deletedAt', '==', null),
  );
  const responses = await transaction.get(
    getRowCollection(database, userId, 'assessmentResponses')
      .where('assignedBy', '==', providerId)
      .where('deletedAt', '==', null),
  );
  return listOpenAssignments(
    assignments.docs.map((document) => document.data() as AssessmentAssignment),
    responses.docs.map((document) => document.data() as AssessmentResponse),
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
    const openAssignments = await readOpenAssignments(context, grant);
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
