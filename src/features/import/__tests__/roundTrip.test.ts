import { ALL_DATES, buildCardTable, EDITABLE_COLLECTIONS } from '@midpath/core';
import fc from 'fast-check';
import { buildCardsCsv } from '@/features/exports/buildCardsCsv';
import { planTextImport } from '@dev/imports/headlessImport';
import { arbitraryAccount } from '@tests/support/arbitraryAccount';
import { exportAccount, importText, startAccountPhone } from '@tests/support/importFiles';
import { syncPhones } from '@tests/support/startPhone';

const PROPERTY_OPTIONS = { seed: 16, numRuns: 40 };

/** Timestamps, and the fields that describe the account or the phone. */
const UNCOMPARED_FIELDS = [
  ...['createdAt', 'updatedAt', 'syncedAt'],
  ...['userId', 'authId', 'ownerId', 'timezone', 'onboardingDone'],
];

function listComparableRows({ collections }) {
  return EDITABLE_COLLECTIONS.flatMap((collection) =>
    collections[collection]
      .map((row) =>
        Object.entries({ ...row, collection, id: row.id === row.userId ? 'user' : row.id }),
      )
      .map((entries) =>
        Object.fromEntries(entries.filter(([name]) => !UNCOMPARED_FIELDS.includes(name))),
      )
      .sort((left, right) => left.id.localeCompare(right.id)),
  );
}

function listAnswers({ date, entry, targets, skills, activities }) {
  const indexByLabel = (rows, getValue) =>
    Object.fromEntries(rows.map((row) => [row.label, getValue(row)]));
  return {
    date,
    mood: entry.mood,
    note: entry.note,
    targets: indexByLabel(targets, ({ rating, acted, count }) => ({ rating, acted, count })),
    skills: indexByLabel(skills, ({ rating }) => rating),
    activities: indexByLabel(activities, ({ unit, displayUnit, value }) => ({
      unit,
      displayUnit,
      value,
    })),
  };
}

function buildCsv(cards) {
  return buildCardsCsv(
    buildCardTable(
      cards,
      cards.map(({ date }) => date),
    ),
  );
}

/** Checks `assertProperty` on a phone of each random account. */
function checkAccounts(assertProperty) {
  const property = fc.asyncProperty(arbitraryAccount, async (accountOptions) => {
    const { phone } = await startAccountPhone(accountOptions);
    fc.pre((await phone.loadCards(ALL_DATES)).length > 0);
    await assertProperty(phone);
  });
  return fc.assert(property, PROPERTY_OPTIONS);
}

async function importIntoEmptyAccount(text) {
  const { phone } = await startAccountPhone({ subscription: 'active' });
  await importText(phone, text);
  await syncPhones(phone);
  return phone;
}

it('gives the same export after importing JSON into an empty subscribed account', () =>
  checkAccounts(async (sourcePhone) => {
    const sourceExport = await exportAccount(sourcePhone);

    const phone = await importIntoEmptyAccount(JSON.stringify(sourceExport));

    expect(listComparableRows(await exportAccount(phone))).toEqual(
      listComparableRows(sourceExport),
    );
  }));

it('keeps every answer and note through CSV', () =>
  checkAccounts(async (sourcePhone) => {
    const sourceCards = await sourcePhone.loadCards(ALL_DATES);

    const phone = await importIntoEmptyAccount(buildCsv(sourceCards));

    expect((await phone.loadCards(ALL_DATES)).map(listAnswers)).toEqual(
      sourceCards.map(listAnswers),
    );
  }));

it('adds nothing from an account’s own CSV', () =>
  checkAccounts(async (phone) => {
    const plan = await planTextImport(phone, buildCsv(await phone.loadCards(ALL_DATES)));

    expect(plan.items).toEqual([]);
  }));

it.each(['-', '- tea\n- toast', '=1+1', "'=quoted", ' @home '])(
  'keeps the note %j through CSV',
  async (note) => {
    const { phone: sourcePhone, today } = await startAccountPhone();
    await sourcePhone.saveAnswer(today, { type: 'note', note });

    const phone = await importIntoEmptyAccount(buildCsv(await sourcePhone.loadCards(ALL_DATES)));

    expect((await phone.loadCard(today)).entry.note).toBe(note);
  },
);
