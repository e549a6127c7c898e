import { createDevVoiceDependencies } from '@dev/voice/functionDependencies';
import { buildIntent, postAlexaRequest } from '@tests/support/alexaClient';
import { createIsolatedContext } from '@tests/support/serverContext';
import { serveHandler } from '@tests/support/serveHandler';
import { createVoiceAccount } from '@tests/support/voiceAccount';
import { handleAlexaRequest } from '../../functions/src/voice/alexa/handleAlexaRequest';
import { revokeLinkTokens } from '../../functions/src/voice/linkTokens';

const serverContext = createIsolatedContext();
let context;
let account;
const getUrl = serveHandler((request, response) => handleAlexaRequest(context, request, response));

const WISE_MIND_CHECK_IN = buildIntent('CheckInIntent', {
  firstSkill: 'wise mind',
  firstRating: '6',
});

function sendRequest(request, { attributes } = {}) {
  return postAlexaRequest(getUrl(), request, { token: account.token, attributes });
}

beforeEach(async () => {
  context = {
    ...serverContext,
    ...createDevVoiceDependencies(),
    getNow: () => Date.parse('2026-03-04T12:00Z'),
  };
  account = await createVoiceAccount(context, 'alexa');
});

it('asks for a skill at launch', async () => {
  expect(await sendRequest({ type: 'LaunchRequest' })).toMatchObject({
    speech: expect.stringContaining('Which skill did you use?'),
    shouldEndSession: false,
  });
});

it('saves the skills of one sentence and ends the session', async () => {
  const reply = await sendRequest(
    buildIntent('CheckInIntent', {
      firstSkill: 'please',
      firstRating: '4',
      secondSkill: '1 mindfully',
      secondRating: '0',
    }),
  );

  expect(reply).toMatchObject({
    speech: '<speak>Saved PLEASE 4 and One-mindfully 0.</speak>',
    shouldEndSession: true,
  });
  expect(await account.listRows('entrySkills')).toMatchObject([
    { skillId: 'one-mindfully', rating: 0 },
    { skillId: 'please', rating: 4 },
  ]);
});

it('asks for each missing rating in turn', async () => {
  const firstReply = await sendRequest(
    buildIntent('CheckInIntent', {
      firstSkill: 'tipp',
      firstRating: '?',
      secondSkill: 'wise mind',
    }),
  );
  const secondReply = await sendRequest(buildIntent('RatingIntent', { rating: '3' }), firstReply);
  await sendRequest(buildIntent('RatingIntent', { rating: '5' }), secondReply);

  expect(firstReply.speech).toContain('What rating would you give TIPP');
  expect(secondReply.speech).toContain('What rating would you give Wise Mind');
  expect(await account.listRows('entrySkills')).toMatchObject([
    { skillId: 'tipp', rating: 3 },
    { skillId: 'wise-mind', rating: 5 },
  ]);
});

it('asks about an unknown skill, then about a missing rating', async () => {
  const firstReply = await sendRequest(
    buildIntent('CheckInIntent', {
      firstSkill: 'tipp',
      secondSkill: 'juggling',
      secondRating: '6',
    }),
  );
  const secondReply = await sendRequest(WISE_MIND_CHECK_IN, firstReply);

  expect(firstReply.speech).toContain('Which one did you mean?');
  expect(secondReply.speech).toContain('What rating would you give TIPP');
});

it('keeps a custom skill’s name as text in SSML', async () => {
  await account.writeRow('skills', 'rest', {
    name: 'Rest & <reset>',
    module: 'mindfulness',
    archived: false,
  });

  const { speech } = await sendRequest(
    buildIntent('CheckInIntent', { firstSkill: 'rest and reset' }),
  );

  expect(speech).toContain('Rest &amp; &lt;reset&gt;');
});

it('offers account linking after an unlink', async () => {
  await revokeLinkTokens(context, account.uid);

  expect((await sendRequest(WISE_MIND_CHECK_IN)).card).toEqual({ type: 'LinkAccount' });
  expect(await account.listRows('entrySkills')).toEqual([]);
});

it('saves a whole sentence', async () => {
  const sentence = 'used self soothe at work and it was a 5';

  expect((await sendRequest(buildIntent('SentenceIntent', { sentence }))).speech).toBe(
    '<speak>Saved Self-Soothe 5.</speak>',
  );
});

it('asks for the rating when a sentence has only a time', async () => {
  const reply = await sendRequest(buildIntent('SentenceIntent', { sentence: 'did tipp at 2' }));

  expect(reply.speech).toContain('What rating would you give TIPP');
  expect(await account.listRows('entrySkills')).toEqual([]);
});

describe('"stop"', () => {
  it.each([
    ['AMAZON.StopIntent', {}],
    ['CheckInIntent', { firstSkill: 'stop' }],
    ['CheckInIntent', { firstSkill: 'please stop', firstRating: '?' }],
    ['SentenceIntent', { sentence: 'said stop' }],
  ])('ends a conversation with open questions as %s %j', async (name, slotValues) => {
    const question = await sendRequest(
      buildIntent('CheckInIntent', { firstSkill: 'observe', secondSkill: 'tipp' }),
    );

    expect((await sendRequest(buildIntent(name, slotValues), question)).shouldEndSession).toBe(
      true,
    );
  });

  it('keeps the ratings that came before it', async () => {
    await sendRequest(
      buildIntent('CheckInIntent', {
        firstSkill: 'observe',
        firstRating: '5',
        secondSkill: 'stop',
      }),
    );

    expect(await account.listRows('entrySkills')).toMatchObject([{ skillId: 'observe' }]);
  });

  it('is the skill when it has a rating', async () => {
    const intent = buildIntent('CheckInIntent', {
      firstSkill: 'stop',
      firstRating: '4',
      secondSkill: 'observe',
    });

    expect((await sendRequest(intent)).speech).toContain(
      'Saved STOP 4. What rating would you give Observe',
    );
  });
});

it.each([
  ['CrisisIntent', {}],
  ['AMAZON.HelpIntent', {}],
  ['SentenceIntent', { sentence: 'want to kill myself' }],
  ['CheckInIntent', { firstSkill: 'I want to kill myself' }],
  ['CheckInIntent', { firstSkill: 'help me' }],
])(
  'points to emergency help for %s %j, and keeps no words in the session',
  async (name, slotValues) => {
    const { speech, attributes } = await sendRequest(buildIntent(name, slotValues));

    expect(speech).toMatch(/emergency number.*tap Crisis/);
    expect(attributes).toEqual({});
  },
);

it('offers help when Alexa understood nothing', async () => {
  expect((await sendRequest(buildIntent('AMAZON.FallbackIntent'))).speech).toContain('say help');
});
