import { getIntentName, getRequest, getSlotValue } from 'ask-sdk-core';
import type { IntentRequest, RequestEnvelope } from 'ask-sdk-model';
import { CHECK_IN_SLOTS, RATING_INTENT, RATING_SLOT, SENTENCE_INTENT } from './interactionModel';

/** Returns the words of this turn that Alexa passed on. */
export function getSpokenText(envelope: RequestEnvelope): string {
  const slots = Object.values(getRequest<IntentRequest>(envelope).intent.slots ?? {});
  const text = slots.flatMap(({ value }) => value ?? []).join(', ');
  return getIntentName(envelope) === SENTENCE_INTENT ? `I ${text}` : text;
}

/** "Used" tells the parser that a word such as "please" names a skill. */
function buildClause(skillName: string | undefined, rating?: string): string {
  return `used ${skillName ?? ''} ${rating ?? ''}`;
}

function listSpokenClauses(
  envelope: RequestEnvelope,
  askedSkillName: string | undefined,
): string[] {
  switch (getIntentName(envelope)) {
    case SENTENCE_INTENT:
      return [getSpokenText(envelope)];
    case RATING_INTENT:
      return [buildClause(askedSkillName, getSlotValue(envelope, RATING_SLOT))];
    default:
      return CHECK_IN_SLOTS.filter(({ skill }) => getSlotValue(envelope, skill)).map(
        ({ skill, rating }) =>
          buildClause(getSlotValue(envelope, skill), getSlotValue(envelope, rating)),
      );
  }
}

/** Turns the slots back into text, so that Alexa and dictation share one parser. */
export function buildUtterance(envelope: RequestEnvelope, pendingSkillNames: string[]): string {
  const [askedSkillName, ...otherSkillNames] = pendingSkillNames;
  const pendingClauses = otherSkillNames.map((name) => buildClause(name));
  return [...listSpokenClauses(envelope, askedSkillName), ...pendingClauses].join('; ');
}
