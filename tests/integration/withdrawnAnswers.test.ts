import { buildCardDeleteEdits, buildCardReplaceEdits } from '@midpath/core';
import { SAMPLE_CARD_ITEMS } from '@dev/sampleData/sampleCards';
import { checkInByVoice, connectClientAndProvider } from '@tests/support/portal';
import { createSharedContext } from '@tests/support/serverContext';
import { startPhone, syncPhones } from '@tests/support/startPhone';
import { reconcileCard } from '../../functions/src/sync/reconcileCard';

const [WISE_MIND] = SAMPLE_CARD_ITEMS.skills;

async function connectPhone() {
  const { portal, client, grant } = await connectClientAndProvider();
  return {
    today: client.today,
    phone: await startPhone(client.server, client.uid),
    listProviderRows: (collectionName) => portal.listLiveRows(grant, collectionName),
  };
}

/** Returns the skill rows that the provider reads after a check-in of 6 is changed to `rating`. */
async function changeVoiceRating(rating) {
  const { today, phone, listProviderRows } = await connectPhone();
  await checkInByVoice(phone.services.backend, 'Wise Mind 6');
  await syncPhones(phone);
  await phone.saveAnswer(today, { type: 'skill', skill: WISE_MIND, rating });
  await syncPhones(phone);
  return listProviderRows('entrySkills');
}

it('hides a voice rating that the client cleared', async () => {
  expect(await changeVoiceRating(null)).toEqual([]);
});

it('hides a voice rating that the client corrected', async () => {
  expect(await changeVoiceRating(2)).toMatchObject([{ rating: 2, voiceCheckIns: [] }]);
});

it('hides which targets a discarded card had answered', async () => {
  const { today, phone, listProviderRows } = await connectPhone();
  for (const target of SAMPLE_CARD_ITEMS.targets)
    await phone.saveAnswer(today, { type: 'target', target, changes: { rating: 4 } });
  await syncPhones(phone);
  await phone.account.saveEdits(buildCardDeleteEdits(await phone.loadCard(today)));
  await syncPhones(phone);

  await phone.account.saveEdits(
    buildCardReplaceEdits(await phone.loadCard(today), phone.account.getServerNow()),
  );
  await syncPhones(phone);
  // The trigger that follows the write runs this too, at an unknown time.
  await reconcileCard(createSharedContext().database, phone.account.uid, today);

  expect(await listProviderRows('entryTargets')).toEqual([]);
});
