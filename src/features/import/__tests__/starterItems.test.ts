import {
  buildExportText,
  buildStarterCollections,
  exportAccount,
  importText,
  startAccountPhone,
} from '@tests/support/importFiles';

function importStarterTargets(phone, ids) {
  return importText(phone, buildExportText(buildStarterCollections(ids)));
}

async function readStarterIds(phone) {
  return (await exportAccount(phone)).collections.users[0].starterTargetIds;
}

it('gives a free account the starter items of the export', async () => {
  const { phone } = await startAccountPhone();

  await importStarterTargets(phone, ['one', 'two']);

  expect((await exportAccount(phone)).collections.targets).toHaveLength(2);
});

it('counts each of them against the allowance while offline', async () => {
  const { phone } = await startAccountPhone();
  phone.services.network.setOnline(false);

  await importStarterTargets(phone, ['one', 'two']);

  expect(await readStarterIds(phone)).toEqual(['one', 'two']);
});

it('lists those beyond the remaining allowance as needing a subscription', async () => {
  const { phone } = await startAccountPhone();
  await importStarterTargets(phone, ['one', 'two', 'three', 'four']);

  const { plan } = await importStarterTargets(phone, ['four', 'five', 'six']);

  expect(plan.skippedItems).toMatchObject([{ reason: 'needsSubscription', excerpt: 'six' }]);
});

it('uses none of a subscriber’s allowance', async () => {
  const { phone } = await startAccountPhone({ subscription: 'active' });

  await importStarterTargets(phone, ['one']);

  expect(await readStarterIds(phone)).toEqual([]);
});

it('keeps an undone starter item, off the card', async () => {
  const { phone } = await startAccountPhone();
  const { undoImport } = await importStarterTargets(phone, ['one']);

  await undoImport();

  expect((await exportAccount(phone)).collections.targets).toMatchObject([{ active: false }]);
});
