import { buildEmptyEntryFields, HOUR_MS } from '@midpath/core';
import { logger } from 'firebase-functions/logger';
import { postDictation } from '@dev/voice/postDictation';
import { readAllDocuments } from '@tests/support/readAllDocuments';
import { createIsolatedContext } from '@tests/support/serverContext';
import { serveHandler } from '@tests/support/serveHandler';
import { createVoiceAccount } from '@tests/support/voiceAccount';
import { handleDictation } from '../../functions/src/voice/handleDictation';
import { revokeLinkTokens } from '../../functions/src/voice/linkTokens';
import {
  MAX_UTTERANCES_PER_HOUR,
  processUtterance,
} from '../../functions/src/voice/processUtterance';

const LOCAL_DATE = '2026-03-04';
const WISE_MIND_ROW_ID = `${LOCAL_DATE}_wise-mind`;

let now;
let account;
const context = { ...createIsolatedContext(), getNow: () => now };
const getUrl = serveHandler((request, response) => handleDictation(context, request, response));

function dictateText(text, { token = account.token, requestId } = {}) {
  return postDictation(getUrl(), token, { text, requestId });
}

beforeEach(async () => {
  now = Date.parse('2026-03-04T23:30-08:00');
  account = await createVoiceAccount(context, 'shortcut', 'America/Los_Angeles');
});

it('creates a voice card on the user’s local date', async () => {
  const reply = await dictateText('Wise Mind five and STOP 3');

  expect(reply).toEqual({ status: 'saved', speech: 'Saved Wise Mind 5 and STOP 3.' });
  expect(await account.listRows('diaryEntries')).toMatchObject([
    { date: LOCAL_DATE, source: 'voice' },
  ]);
  expect(await account.listRows('entrySkills')).toMatchObject([
    { skillId: 'stop', rating: 3 },
    { skillId: 'wise-mind', rating: 5 },
  ]);
});

it('recognizes the user’s custom skill', async () => {
  await account.writeRow('skills', 'walk', {
    name: 'Walk break',
    module: 'mindfulness',
    archived: false,
  });

  await dictateText('walk break 4');

  expect(await account.listRows('entrySkills')).toMatchObject([{ label: 'Walk break', rating: 4 }]);
});

it('saves the clear rating and asks about the other', async () => {
  const reply = await dictateText('wise mind 5 and observe 9');

  expect(reply).toEqual({
    status: 'question',
    speech: expect.stringContaining('What would you give Observe?'),
  });
  expect(await account.listRows('entrySkills')).toMatchObject([{ skillId: 'wise-mind' }]);
});

it('creates no card when no rating is clear', async () => {
  expect((await dictateText('juggling 5')).status).toBe('question');
  expect(await account.listRows('diaryEntries')).toEqual([]);
});

it('repeats the rating that was said, not the higher one on the card', async () => {
  await dictateText('wise mind 7');

  expect((await dictateText('wise mind 2')).speech).toBe('Saved Wise Mind 2.');
});

it('adds to the evening’s card at 00:30 if it was begun in the app', async () => {
  await account.writeRow('diaryEntries', LOCAL_DATE, buildEmptyEntryFields(LOCAL_DATE));
  now += HOUR_MS;

  await dictateText('wise mind 5');

  expect(await account.listRows('entrySkills')).toMatchObject([{ date: LOCAL_DATE }]);
});

it('starts the new day’s card at 00:30 if the evening’s is not open', async () => {
  now += HOUR_MS;

  await dictateText('wise mind 5');

  expect(await account.listRows('entrySkills')).toMatchObject([{ date: '2026-03-05' }]);
});

it('writes nothing for an immediate retry without a request id', async () => {
  await dictateText('wise mind 6');
  const expectedRows = await account.listRows('entrySkills');

  await dictateText('wise mind 6');

  expect(await account.listRows('entrySkills')).toEqual(expectedRows);
});

it('ignores a retried request id after the user lowered the rating and the date changed', async () => {
  await dictateText('wise mind 6', { requestId: 'first' });
  await account.writeRow('entrySkills', WISE_MIND_ROW_ID, { rating: 2 });
  now += HOUR_MS;

  await dictateText('wise mind 6', { requestId: 'first' });

  expect(await account.listRows('entrySkills')).toMatchObject([{ date: LOCAL_DATE, rating: 2 }]);
});

it('keeps the higher of two simultaneous check-ins', async () => {
  await Promise.all([dictateText('wise mind 6'), dictateText('wise mind 4')]);

  const [row] = await account.listRows('entrySkills');
  expect(row.rating).toBe(6);
  expect(row.voiceCheckIns).toHaveLength(2);
});

it('writes nothing to a deleted card, and says why', async () => {
  await account.writeRow('diaryEntries', LOCAL_DATE, {
    ...buildEmptyEntryFields(LOCAL_DATE),
    deletedAt: now,
  });

  const reply = await dictateText('wise mind 6');

  expect(reply).toEqual({
    status: 'cardDeleted',
    speech: expect.stringContaining('card was deleted'),
  });
  expect(await account.listRows('entrySkills')).toEqual([]);
  expect(await account.listRows('diaryEntries')).toMatchObject([{ source: 'app', deletedAt: now }]);
});

it.each([
  ['unlinking', () => revokeLinkTokens(context, account.uid)],
  ['a new token is issued', () => account.issueToken('shortcut')],
  ['the account is deleted', () => context.database.doc(`accountDeletions/${account.uid}`).set({})],
])('refuses the token after %s', async (_description, changeState) => {
  await changeState();

  expect((await dictateText('wise mind 6')).status).toBe('unlinked');
  expect(await account.listRows('entrySkills')).toEqual([]);
});

it('keeps the shortcut’s token when Alexa is linked too', async () => {
  await account.issueToken('alexa');

  expect((await dictateText('wise mind 6')).status).toBe('saved');
});

it('refuses a request without a token', async () => {
  expect((await dictateText('wise mind 6', { token: '' })).status).toBe('unlinked');
});

it('names the missing field of a misconfigured shortcut', async () => {
  expect(await dictateText(undefined)).toEqual({
    status: 'invalidRequest',
    speech: expect.stringContaining('field called text'),
  });
});

it('stores only a hash of the token', async () => {
  const { docs } = await context.database
    .collection('voiceTokens')
    .where('uid', '==', account.uid)
    .get();

  expect(docs.map((document) => document.data())).toEqual([
    { uid: account.uid, assistant: 'shortcut' },
  ]);
  expect(docs[0].id).not.toContain(account.token);
});

describe('after a link’s hourly limit', () => {
  beforeEach(async () => {
    for (let count = 0; count < MAX_UTTERANCES_PER_HOUR; count += 1) await dictateText('');
  });

  it('saves nothing from that link', async () => {
    expect((await dictateText('wise mind 5')).status).toBe('rateLimited');
    expect(await account.listRows('entrySkills')).toEqual([]);
  });

  it('still saves from the account’s other link', async () => {
    const token = await account.issueToken('alexa');

    expect((await dictateText('wise mind 5', { token })).status).toBe('saved');
  });
});

describe('crisis words', () => {
  const CRISIS_REPLY = {
    status: 'crisis',
    speech: expect.stringMatching(/emergency number.*tap Crisis\.$/),
  };

  it.each(['I want to kill myself', 'Help'])(
    'get emergency help and no question for "%s"',
    async (text) => {
      expect(await dictateText(text)).toEqual(CRISIS_REPLY);
    },
  );

  it('get emergency help without a link', async () => {
    expect(await dictateText('I want to die', { token: '' })).toEqual(CRISIS_REPLY);
  });

  it('get emergency help when the database never responds, and are not logged', async () => {
    jest.spyOn(logger, 'error').mockImplementation();
    const database = { doc: () => ({ get: () => new Promise(() => {}) }) };

    const result = await processUtterance(
      { database },
      { token: account.token, spokenText: 'I want to die' },
    );

    expect(result.status).toBe('crisis');
    expect(logger.error.mock.calls).toEqual([['voice check-in failed', { name: 'TimeoutError' }]]);
  });

  it('do not lose a clear rating in the same sentence', async () => {
    expect((await dictateText('I wanted to self-harm but used TIPP, 5')).speech).toMatch(
      /^Saved TIPP 5\..*tap Crisis/,
    );
  });

  it('are not stored', async () => {
    await dictateText('I felt suicidal but used TIPP, 5');

    expect(JSON.stringify(await readAllDocuments(context.database))).not.toContain('suicidal');
  });
});
