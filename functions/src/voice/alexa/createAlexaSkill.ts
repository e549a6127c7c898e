import type { Skill, VoiceParseError } from '@midpath/core';
import {
  escapeXmlCharacters,
  getAccountLinkingAccessToken,
  getIntentName,
  getRequestType,
  getSlotValue,
  SkillBuilders,
  type HandlerInput,
  type Skill as AlexaSkill,
} from 'ask-sdk-core';
import type { RequestEnvelope, Response } from 'ask-sdk-model';
import type { ServerContext } from '../../shared/ServerContext';
import { findLinkedUid } from '../linkTokens';
import { logCheckInFailure } from '../logCheckInFailure';
import { processUtterance } from '../processUtterance';
import { buildCheckInSpeech, SPEECH } from '../speech';
import { CHECK_IN_INTENT, CHECK_IN_SLOTS, RATING_INTENT, RATING_SLOT } from './interactionModel';

interface SessionAttributes {
  /** The spoken names that are not yet saved. Alexa has just asked about the first. */
  pendingSkillNames?: string[];
}

function buildStatement({ responseBuilder }: HandlerInput, speech: string): Response {
  return responseBuilder
    .speak(escapeXmlCharacters(speech))
    .withShouldEndSession(true)
    .getResponse();
}

function buildPrompt({ responseBuilder }: HandlerInput, speech: string): Response {
  return responseBuilder.speak(escapeXmlCharacters(speech)).reprompt(SPEECH.prompt).getResponse();
}

function buildLinkRequest(input: HandlerInput): Response {
  input.responseBuilder.withLinkAccountCard();
  return buildStatement(input, SPEECH.unlinked);
}

/** "Used" tells the parser that a word such as "please" names a skill. */
function buildClause(skillName: string | undefined, rating?: string): string {
  return `used ${skillName ?? ''} ${rating ?? ''}`;
}

/** Turns the slots back into text, so that Alexa and dictation share one parser. */
function buildUtterance(envelope: RequestEnvelope, pendingSkillNames: string[]): string {
  const [askedSkillName, ...otherSkillNames] = pendingSkillNames;
  const clauses =
    getIntentName(envelope) === RATING_INTENT
      ? [buildClause(askedSkillName, getSlotValue(envelope, RATING_SLOT))]
      : CHECK_IN_SLOTS.filter(({ skill }) => getSlotValue(envelope, skill)).map(
          ({ skill, rating }) =>
            buildClause(getSlotValue(envelope, skill), getSlotValue(envelope, rating)),
        );
  return [...clauses, ...otherSkillNames.map((name) => buildClause(name))].join('; ');
}

function listPendingSkillNames(parseErrors: VoiceParseError[], skills: Skill[]): string[] {
  return parseErrors.flatMap((error) => {
    if ('phrase' in error) return error.phrase;
    return 'skillId' in error ? (skills.find(({ id }) => id === error.skillId)?.name ?? []) : [];
  });
}

async function handleCheckIn(context: ServerContext, input: HandlerInput): Promise<Response> {
  const { requestEnvelope, attributesManager } = input;
  const { pendingSkillNames = [] } = attributesManager.getSessionAttributes<SessionAttributes>();
  const result = await processUtterance(context, {
    token: getAccountLinkingAccessToken(requestEnvelope),
    utterance: buildUtterance(requestEnvelope, pendingSkillNames),
    requestId: requestEnvelope.request.requestId,
  });
  if (result.status === 'unlinked') return buildLinkRequest(input);
  if (result.status === 'cardDeleted') return buildStatement(input, SPEECH.cardDeleted);

  const { savedCount, parseErrors, skills } = result;
  // One question per turn, so that a bare number answers the first pending skill.
  const [nextError] = parseErrors;
  if (!nextError) return buildStatement(input, buildCheckInSpeech(savedCount, [], skills));
  attributesManager.setSessionAttributes({
    pendingSkillNames: listPendingSkillNames(parseErrors, skills),
  } satisfies SessionAttributes);
  return buildPrompt(input, buildCheckInSpeech(savedCount, [nextError], skills));
}

async function handleRequest(context: ServerContext, input: HandlerInput): Promise<Response> {
  const { requestEnvelope, responseBuilder } = input;
  const requestType = getRequestType(requestEnvelope);
  if (requestType === 'LaunchRequest') {
    const uid = await findLinkedUid(context, getAccountLinkingAccessToken(requestEnvelope));
    return uid === null ? buildLinkRequest(input) : buildPrompt(input, SPEECH.prompt);
  }
  if (requestType !== 'IntentRequest') return responseBuilder.getResponse();

  switch (getIntentName(requestEnvelope)) {
    case CHECK_IN_INTENT:
    case RATING_INTENT:
      return handleCheckIn(context, input);
    case 'AMAZON.HelpIntent':
      return buildPrompt(input, SPEECH.help);
    case 'AMAZON.CancelIntent':
    case 'AMAZON.NavigateHomeIntent':
    case 'AMAZON.StopIntent':
      return buildStatement(input, SPEECH.goodbye);
    default:
      return buildPrompt(input, SPEECH.prompt);
  }
}

export function createAlexaSkill(context: ServerContext): AlexaSkill {
  return SkillBuilders.custom()
    .addRequestHandlers({ canHandle: () => true, handle: (input) => handleRequest(context, input) })
    .addErrorHandlers({
      canHandle: () => true,
      handle(input, error) {
        logCheckInFailure(error);
        return buildStatement(input, SPEECH.failure);
      },
    })
    .create();
}
