import { addDays } from '@midpath/core';
import { getClientAnalytics } from '../analytics';
import { previewSharedData } from '../previewSharedData';
import { sendCopies } from '../sendCopies';
import { createSharingFixture, GRANT_REQUEST, PROVIDER, TODAY, UID } from './sharingFixture';

export const ALL_SCOPES = { card: true, journal: true, assessments: true, analytics: true };
export const START_DATE = addDays(TODAY, -2);
export const YESTERDAY = addDays(TODAY, -1);

/** The grant covers the cards of `START_DATE` and `YESTERDAY`, and one journal entry. */
export async function createFixture(grant = {}, historyDayCount = 3) {
  const fixture = await createSharingFixture({
    historyDayCount,
    hasWriting: true,
    grant: { live: false, scopes: ALL_SCOPES, startDate: START_DATE, ...grant },
  });
  const { server, listDocuments } = fixture;
  return {
    ...fixture,
    sendNow: () => sendCopies(server, UID, GRANT_REQUEST),
    listCopies: (scope) => listDocuments(`sentCopies/${PROVIDER.id}/${scope}`),
    readPreview: (scope, cursor = null) =>
      previewSharedData(server, UID, { ...GRANT_REQUEST, scope, cursor }),
    readPeriods: async () =>
      (await getClientAnalytics(server, PROVIDER, { clientId: UID })).periods,
  };
}

export function listDates(items) {
  return items.map(({ date }) => date);
}
