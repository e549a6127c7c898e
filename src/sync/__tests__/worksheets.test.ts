import {
  buildAnswerFields,
  buildWorksheetEdit,
  createWorksheetDraft,
  getChainEntryId,
  readEntryAnswers,
} from '@midpath/core';
import { getWorksheet } from '@content/worksheets';
import { FakeServer } from '@dev/fakes/FakeServer';
import { seedAccount } from '@tests/support/seedAccount';
import { startOfflinePhone, syncPhones } from '@tests/support/startPhone';
import { buildTextAnswer } from '@tests/support/worksheetAnswers';

const CHAIN = getWorksheet('chain-analysis');
const TARGET = { id: 'lying', label: 'Lying' };

function finishChain(phone, date, answers) {
  const draft = createWorksheetDraft(CHAIN, {
    entryId: getChainEntryId({ date, target: TARGET }),
    date,
    subject: TARGET,
  });
  return phone.account.saveEdits([
    buildWorksheetEdit(draft, buildAnswerFields(CHAIN, { ...draft.answers, ...answers })),
  ]);
}

it('merges the chains that two offline phones finish for one target and day', async () => {
  const server = new FakeServer();
  const { uid, today } = await seedAccount(server, {});
  const phones = [await startOfflinePhone(server, uid), await startOfflinePhone(server, uid)];
  await finishChain(phones[0], today, { promptingEvent: buildTextAnswer('A call') });
  await finishChain(phones[1], today, { repair: buildTextAnswer('Tell Sam') });

  await syncPhones(...phones);

  const entries = await server.listRows(uid, 'journalEntries');
  expect(entries).toMatchObject([{ title: 'Lying' }]);
  expect(readEntryAnswers(CHAIN, entries[0])).toEqual({
    behavior: buildTextAnswer('Lying'),
    promptingEvent: buildTextAnswer('A call'),
    repair: buildTextAnswer('Tell Sam'),
  });
});
