import type { Recording } from '@midpath/core';
import { allowsCommercialUse } from './licenses';

export interface PublisherPermission {
  publisher: string;
  /** Who gave the written permission, on what date, and where the document is filed. */
  evidence: string;
}

/** Midpath sells a subscription, so a NonCommercial source needs an entry here before a real import. */
export const PUBLISHER_PERMISSIONS: PublisherPermission[] = [];

export function listPublishersWithoutPermission(
  recordings: readonly Recording[],
  permissions: readonly PublisherPermission[],
): string[] {
  const restrictedPublishers = new Set(
    recordings
      .filter(({ license }) => !allowsCommercialUse(license))
      .map(({ publisher }) => publisher),
  );
  return [...restrictedPublishers].filter(
    (name) =>
      !permissions.some(({ publisher, evidence }) => publisher === name && evidence.trim() !== ''),
  );
}
