import type { ShareGrant } from '@midpath/core';
import {
  collection,
  collectionGroup,
  orderBy,
  query,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore/lite';

// docs/portal-api.md quotes these queries, and a test keeps the two equal.

export function buildClientQuery(firestore: Firestore, providerId: string): Query {
  return query(
    collectionGroup(firestore, 'shareGrants'),
    where('providerId', '==', providerId),
    where('status', '==', 'active'),
  );
}

export function buildLiveRowQuery(
  firestore: Firestore,
  grant: ShareGrant,
  collectionName: string,
): Query {
  return query(
    collection(firestore, 'users', grant.userId, collectionName),
    where('deletedAt', '==', null),
    where('date', '>=', grant.startDate),
    orderBy('date', 'desc'),
  );
}

export function buildSentCopyQuery(firestore: Firestore, grant: ShareGrant, scope: string): Query {
  return query(
    collection(firestore, 'users', grant.userId, 'sentCopies', grant.providerId, scope),
    where('date', '>=', grant.startDate),
    orderBy('date', 'desc'),
  );
}

export function buildAssignmentQuery(firestore: Firestore, grant: ShareGrant): Query {
  return query(
    collection(firestore, 'users', grant.userId, 'assessmentAssignments'),
    where('providerId', '==', grant.providerId),
    where('deletedAt', '==', null),
  );
}
