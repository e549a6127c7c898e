import {
  addDays,
  applyFieldDefaults,
  buildAnswerEdits,
  buildRaiseEdits,
  DAY_MS,
  ENTRY_COLLECTIONS,
} from '@midpath/core';
import { describeEntries } from '@/features/sharing/preview/describeEntries';
import { SAMPLE_CARD_ITEMS } from '@dev/sampleData/sampleCards';
import { checkInByVoice, connectClientAndProvider } from '@tests/support/portal';

const ALL_SCOPES = { card: true, journal: true, assessments: true, analytics: true };

/** Each collection that a provider can read, with its scope and its part of a preview item. */
const SHARED_PARTS = [
  ['diaryEntries', 'card', 'entry'],
  ['entryTargets', 'card', 'targets'],
  ['entrySkills', 'card', 'skills'],
  ['entryActivities', 'card', 'activities'],
  ['journalEntries', 'journal', 'entry'],
  ['assessmentResponses', 'assessments', 'entry'],
];

/** Ids that say no more than a shown field, and the edit times that the preview's footnote discloses. */
const METADATA_FIELDS = [
  'id',
  'userId',
  'entryId',
  'skillId',
  'assignmentId',
  'createdAt',
  'updatedAt',
  'deletedAt',
];

/** Another valid value for each field in which an arbitrary one has no meaning. */
const OTHER_VALUES = {
  diaryEntries: { source: 'voice' },
  entryTargets: { kind: 'thought', targetId: 'suicide' },
  entrySkills: { module: 'emotionRegulation' },
  entryActivities: { unit: 'toggle', displayUnit: 'hours', activityId: 'sleep' },
  journalEntries: { kind: 'chainAnalysis' },
  assessmentResponses: { assessmentId: 'gad-7' },
};

const CONTEXT = {
  today: '2030-01-01',
  formatInstant: String,
  getProviderName: String,
  getTargetLabel: String,
};

/** Today's card is written by a phone, Right now and a voice check-in, so it has every field that they store. */
async function connectWithEveryKindOfRow(live) {
  const connection = await connectClientAndProvider({
    historyDayCount: 3,
    hasWriting: true,
    grant: { scopes: ALL_SCOPES, live },
  });
  const { client, providerId } = connection;
  await client.saveEdits(
    buildAnswerEdits(client.today, undefined, [
      { type: 'mood', mood: 2 },
      {
        type: 'target',
        target: SAMPLE_CARD_ITEMS.targets[0],
        changes: { rating: 4, acted: true, count: 2 },
      },
      { type: 'skill', skill: SAMPLE_CARD_ITEMS.skills[0], rating: 3 },
      { type: 'activity', activity: SAMPLE_CARD_ITEMS.activities[1], value: 90 },
    ]),
  );
  const raise = {
    date: client.today,
    target: SAMPLE_CARD_ITEMS.targets[0],
    previousRating: 4,
    rating: 5,
  };
  await client.saveEdits(buildRaiseEdits(raise, undefined));
  await checkInByVoice(client.backend, 'Wise Mind 6');
  if (!live) await client.callFunction('sendCopies', { providerId });

  const readPreview = async (scope) =>
    (await client.callFunction('previewSharedData', { providerId, scope })).items;
  return { ...connection, readPreview };
}

function sortById(rows) {
  return [...rows].sort((left, right) => left.id.localeCompare(right.id));
}

/** Returns `[path, changedValue]` once per primitive in `value`, with only that primitive changed. */
function listMutations(value, path, otherValues) {
  if (path in otherValues) return [[path, otherValues[path]]];
  if (path === 'date') return [[path, addDays(value, -1)]];
  if (typeof value === 'boolean') return [[path, !value]];
  if (typeof value === 'number')
    return [[path, value > DAY_MS ? value + DAY_MS : Number(value !== 1)]];
  if (value === null || typeof value === 'string') return [[path, 'changed']];
  return Object.entries(value).flatMap(([key, child]) =>
    listMutations(child, path ? `${path}.${key}` : key, otherValues).map(
      ([childPath, changedChild]) => [
        childPath,
        Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: changedChild }),
      ],
    ),
  );
}

describe('a live grant', () => {
  let connection;
  beforeAll(async () => {
    connection = await connectWithEveryKindOfRow(true);
  });

  it.each(SHARED_PARTS)(
    'previews the same %s that the provider reads',
    async (name, scope, part) => {
      const { portal, grant, readPreview } = connection;

      const previewedRows = (await readPreview(scope)).flatMap((item) => item[part]);
      const providerRows = (await portal.listLiveRows(grant, name)).map(
        ({ syncedAt, fieldUpdatedAt, writeToken, textEditIds, ...row }) =>
          applyFieldDefaults(name, row),
      );

      expect(providerRows).not.toEqual([]);
      expect(sortById(previewedRows)).toEqual(sortById(providerRows));
    },
  );

  it.each(SHARED_PARTS)('shows every field of %s in words', async (name, scope, part) => {
    const [item] = await connection.readPreview(scope);
    const [row] = [item[part]].flat();
    const describeRow = (shownRow) => {
      const items = [{ ...item, [part]: part === 'entry' ? shownRow : [shownRow] }];
      return JSON.stringify(describeEntries({ scope, items }, CONTEXT));
    };
    const ignoredFields =
      name === ENTRY_COLLECTIONS[scope] ? METADATA_FIELDS : [...METADATA_FIELDS, 'date'];

    const hiddenFields = listMutations(row, '', OTHER_VALUES[name])
      .filter(([path]) => !ignoredFields.includes(path))
      .filter(([, changedRow]) => describeRow(changedRow) === describeRow(row))
      .map(([path]) => path);

    expect(hiddenFields).toEqual([]);
  });
});

describe('a grant that is not live', () => {
  let connection;
  beforeAll(async () => {
    connection = await connectWithEveryKindOfRow(false);
  });

  it.each(['card', 'journal', 'assessments'])(
    'previews the same %s copies that the provider reads',
    async (scope) => {
      const { portal, grant, readPreview } = connection;

      const copies = await portal.listSentCopies(grant, scope);

      expect(copies).not.toEqual([]);
      expect(await readPreview(scope)).toEqual(copies);
    },
  );

  it('sends a raised rating without its lastRaise', async () => {
    const [{ targets }] = await connection.portal.listSentCopies(connection.grant, 'card');

    expect(targets).toMatchObject([{ rating: 5 }]);
    expect(targets[0]).not.toHaveProperty('lastRaise');
  });
});

it('previews the same analytics that the provider gets', async () => {
  const { portal, client, providerId } = await connectClientAndProvider({
    historyDayCount: 8,
    grant: { scopes: ALL_SCOPES },
  });

  const { items } = await client.callFunction('previewSharedData', {
    providerId,
    scope: 'analytics',
  });
  const { periods } = await portal.callFunction('getClientAnalytics', { clientId: client.uid });

  expect(periods).toHaveLength(3);
  expect(items).toEqual(periods);
});
