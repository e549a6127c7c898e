import type { Skill, VoiceParseError } from '@midpath/core';
import type { CheckInRating } from './saveCheckIn';

const EXAMPLE = 'Say its name and a number from 0 to 7, like Wise Mind 5.';
const EMERGENCY_ADVICE =
  'If you’re in danger, call your local emergency number now. To reach a crisis line or see your safety plan, open Midpath and tap Crisis.';

/** Anyone nearby can hear a reply, so none contains anything from the card. */
export const SPEECH = {
  prompt: `Which skill did you use? ${EXAMPLE}`,
  crisis: `I’m glad you said something. You don’t have to face this alone. ${EMERGENCY_ADVICE}`,
  help: `If things are hard, you don’t have to face them alone. ${EMERGENCY_ADVICE} To check in, tell me a skill and a number from 0 to 7, like Wise Mind 5. What would you like to do?`,
  notUnderstood:
    'Sorry, I didn’t understand. If you need support now, say help. Otherwise, which skill did you use?',
  goodbye: 'Okay. Take care.',
  stopped: 'Okay, stopping without saving anything more. Take care.',
  checkInAgain: 'To answer, check in again with the skill and its number.',
  tooLong: 'That was too long for me. Could you say just the skills and their ratings?',
  unlinked:
    'I’m not linked to your Midpath account. Open Voice assistant in the Midpath app to link me.',
  cardDeleted:
    'Your card was deleted, so I haven’t saved anything. Restore it or start a new one in the Midpath app, then try again.',
  rateLimited:
    'That’s a lot of check-ins, so I haven’t saved this one. Try again later, or add it in the Midpath app.',
  invalidRequest:
    'This shortcut isn’t sending your words as a field called text. Check its steps in the Midpath app.',
  failure: 'Sorry, I couldn’t save that. Please try again in a moment.',
};

export function buildQuestion(error: VoiceParseError, skills: readonly Skill[]): string {
  const name = 'skillId' in error && skills.find(({ id }) => id === error.skillId)?.name;
  switch (error.type) {
    case 'utteranceTooLong':
      return SPEECH.tooLong;
    case 'otherDate':
      return 'I can only save skills from today. Which skill did you use today?';
    case 'correction':
      return 'I heard a correction, so I haven’t saved that. Which skill and number did you mean?';
    case 'missingSkill':
      return SPEECH.prompt;
    case 'unknownSkill':
      return `There’s a skill I didn’t recognise. Which one did you mean? ${EXAMPLE}`;
    case 'ambiguousSkill':
      return 'That sounds like more than one of your skills. Could you say its exact name?';
    case 'missingRating':
      return `What rating would you give ${name}, from 0 to 7?`;
    case 'ratingOutOfRange':
      return `Ratings are whole numbers from 0 to 7. What would you give ${name}?`;
    case 'ambiguousRating':
      return `I wasn’t sure of the rating for ${name}. Which number is it, from 0 to 7?`;
  }
}

/** Repeats the ratings as they were said, so that a mistake can be heard, and then says `sentences`. */
export function buildReply(savedRatings: readonly CheckInRating[], ...sentences: string[]): string {
  const list = new Intl.ListFormat('en-GB').format(
    savedRatings.map(({ skill, rating }) => `${skill.name} ${rating}`),
  );
  return [...(list ? [`Saved ${list}.`] : []), ...new Set(sentences)].join(' ');
}
