import { randomUUID } from 'node:crypto';
import { SkillRequestSignatureVerifier } from 'ask-sdk-express-adapter';
import { createDevVoiceDependencies, DEV_ALEXA_SKILL_ID } from '@dev/voice/functionDependencies';
import { createIsolatedContext } from '@tests/support/serverContext';
import { serveHandler } from '@tests/support/serveHandler';
import { createVoiceAccount } from '@tests/support/voiceAccount';
import { handleAlexaRequest } from '../../functions/src/voice/alexa/handleAlexaRequest';
import { revokeLinkTokens } from '../../functions/src/voice/linkTokens';

const serverContext = createIsolatedContext();
let context;
let account;
const getUrl = serveHandler((request, response) => handleAlexaRequest(context, request, response));

function buildIntent(name, slotValues = {}) {
  const slots = Object.entries(slotValues).map(([slotName, value]) => [
    slotName,
    { name: slotName, value },
  ]);
  return { type: 'IntentRequest', intent: { name, slots: Object.fromEntries(slots) } };
}

const WISE_MIND_CHECK_IN = buildIntent('CheckInIntent', {
  firstSkill: 'wise mind',
  firstRating: '6',
});

async function sendRequest(request, { attributes = {}, applicationId = DEV_ALEXA_SKILL_ID } = {}) {
  const system = { application: { applicationId }, user: { accessToken: account.token } };
  const httpResponse = await fetch(getUrl(), {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({
      version: '1.0',
      session: { ...system, attributes },
      context: { System: system },
      request: { requestId: randomUUID(), timestamp: new Date().toISOString(), ...request },
    }),
  });
  const { response, sessionAttributes } = await httpResponse.json();
  return {
    ...response,
    status: httpResponse.status,
    speech: response?.outputSpeech?.ssml,
    attributes: sessionAttributes,
  };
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
    speech: '<speak>Saved 2 skills to today’s card.</speak>',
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
      firstSkill: 'stop',
      firstRating: '?',
      secondSkill: 'wise mind',
    }),
  );
  const secondReply = await sendRequest(buildIntent('RatingIntent', { rating: '3' }), firstReply);
  await sendRequest(buildIntent('RatingIntent', { rating: '5' }), secondReply);

  expect(firstReply.speech).toContain('What rating would you give STOP');
  expect(secondReply.speech).toContain('What rating would you give Wise Mind');
  expect(await account.listRows('entrySkills')).toMatchObject([
    { skillId: 'stop', rating: 3 },
    { skillId: 'wise-mind', rating: 5 },
  ]);
});

it('asks about an unknown skill, then about a missing rating', async () => {
  const firstReply = await sendRequest(
    buildIntent('CheckInIntent', {
      firstSkill: 'stop',
      secondSkill: 'juggling',
      secondRating: '6',
    }),
  );
  const secondReply = await sendRequest(WISE_MIND_CHECK_IN, firstReply);

  expect(firstReply.speech).toContain('Which one did you mean?');
  expect(secondReply.speech).toContain('What rating would you give STOP');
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

it('refuses a request for another skill id', async () => {
  expect(
    (await sendRequest(WISE_MIND_CHECK_IN, { applicationId: 'amzn1.ask.skill.other' })).status,
  ).toBe(400);
});

it('refuses a request that is older than 150 seconds', async () => {
  const timestamp = new Date(Date.now() - 151_000).toISOString();

  expect((await sendRequest({ ...WISE_MIND_CHECK_IN, timestamp })).status).toBe(400);
});

it('refuses an unsigned request', async () => {
  context.alexaVerifiers.push(new SkillRequestSignatureVerifier());

  expect((await sendRequest(WISE_MIND_CHECK_IN)).status).toBe(400);
  expect(await account.listRows('entrySkills')).toEqual([]);
});
