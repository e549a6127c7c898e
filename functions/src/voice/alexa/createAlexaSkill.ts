import type { Skill, VoiceParseError } from '@midpath/core';
import {
  escapeXmlCharacters,
  getAccountLinkingAccessToken,
  getIntentName,
  getRequestType,
  SkillBuilders,
  type HandlerInput,
  type Skill as AlexaSkill,
} from 'ask-sdk-core';
import type { Response } from 'ask-sdk-model';
import type { ServerContext } from '../../shared/ServerContext';
import { findLinkedUid } from '../linkTokens';
import { logCheckInFailure } from '../logCheckInFailure';
import { processUtterance, type CheckInResult } from '../processUtterance';
import { buildQuestion, buildReply, SPEECH } from '../speech';
import { CHECK_IN_INTENT, CRISIS_INTENT, RATING_INTENT, SENTENCE_INTENT } from './interactionModel';
import { buildUtterance, getSpokenText } from './slotText';

const STOP_SKILL_ID = 'stop';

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

function listPendingSkillNames(parseErrors: VoiceParseError[], skills: Skill[]): string[] {
  return parseErrors.flatMap((error) => {
    if ('phrase' in error) return error.phrase;
    return 'skillId' in error ? (skills.find(({ id }) => id === error.skillId)?.name ?? []) : [];
  });
}

/** "Stop" names the skill only with a number. Otherwise the user wants Alexa to stop. */
function hasUnratedStop(spokenText: string, { savedRatings, parseErrors }: CheckInResult): boolean {
  const isRated =
    savedRatings.some(({ skill }) => skill.id === STOP_SKILL_ID) ||
    parseErrors.some(
      (error) => error.type === 'ratingOutOfRange' && error.skillId === STOP_SKILL_ID,
    );
  return /\bstop\b/i.test(spokenText) && !isRated;
}

async function handleCheckIn(context: ServerContext, input: HandlerInput): Promise<Response> {
  const { requestEnvelope, attributesManager } = input;
  const { pendingSkillNames = [] } = attributesManager.getSessionAttributes<SessionAttributes>();
  const spokenText = getSpokenText(requestEnvelope);
  const result = await processUtterance(context, {
    token: getAccountLinkingAccessToken(requestEnvelope),
    spokenText,
    utterance: buildUtterance(requestEnvelope, pendingSkillNames),
    requestId: requestEnvelope.request.requestId,
  });
  const { status, savedRatings, parseErrors, skills } = result;
  if (status === 'unlinked') return buildLinkRequest(input);
  if (status !== 'processed')
    return buildStatement(input, buildReply(savedRatings, SPEECH[status]));

  // One question per turn, so that a bare number answers the first pending skill.
  const [nextError] = parseErrors;
  if (!nextError) return buildStatement(input, buildReply(savedRatings));
  if (hasUnratedStop(spokenText, result))
    return buildStatement(input, buildReply(savedRatings, SPEECH.stopped));
  attributesManager.setSessionAttributes({
    pendingSkillNames: listPendingSkillNames(parseErrors, skills),
  } satisfies SessionAttributes);
  return buildPrompt(input, buildReply(savedRatings, buildQuestion(nextError, skills)));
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
    case SENTENCE_INTENT:
      return handleCheckIn(context, input);
    case CRISIS_INTENT:
      return buildStatement(input, SPEECH.crisis);
    case 'AMAZON.HelpIntent':
      return buildPrompt(input, SPEECH.help);
    case 'AMAZON.CancelIntent':
    case 'AMAZON.NavigateHomeIntent':
    case 'AMAZON.StopIntent':
      return buildStatement(input, SPEECH.goodbye);
    default:
      // Alexa passes on no words for speech that matches no intent, so it may have been a call for help.
      return buildPrompt(input, SPEECH.notUnderstood);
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
