import { SINGLETON_ROW_ID, type EntryCollection } from '@midpath/core';
import {
  onDocumentCreated,
  onDocumentUpdated,
  onDocumentWritten,
} from 'firebase-functions/firestore';
import type { ServerContext } from '../shared/ServerContext';
import { deleteSatisfiedAssignments } from './assignments';
import { deleteWithdrawnCopies } from './sentCopies';
import { updatePausedGrants } from './updatePausedGrants';

const WITHDRAWAL_FIELDS = ['deletedAt', 'date'];

/** An ordinary edit returns before any read. */
function defineWithdrawalTrigger(server: ServerContext, collection: EntryCollection): unknown {
  return onDocumentUpdated(
    { document: `users/{uid}/${collection}/{id}` as const, retry: true },
    async ({ data, params }) => {
      if (WITHDRAWAL_FIELDS.some((field) => data?.before.get(field) !== data?.after.get(field)))
        await deleteWithdrawnCopies(server, params.uid, collection, params.id);
    },
  );
}

/**
 * Every rating writes its diary entry, so cards have no trigger of their own here:
 * `reconcileCardRows` withdraws their copies.
 */
export function createSharingTriggers(server: ServerContext): Record<string, unknown> {
  return {
    withdrawJournalCopies: defineWithdrawalTrigger(server, 'journalEntries'),
    withdrawAssessmentCopies: defineWithdrawalTrigger(server, 'assessmentResponses'),
    deleteSatisfiedAssignments: onDocumentCreated(
      { document: 'users/{uid}/assessmentResponses/{id}', retry: true },
      ({ params }) => deleteSatisfiedAssignments(server, params.uid),
    ),
    updatePausedGrants: onDocumentWritten(
      { document: `users/{uid}/entitlements/${SINGLETON_ROW_ID}`, retry: true },
      ({ params }) => updatePausedGrants(server, params.uid),
    ),
  };
}
