import type { Skill, VoiceParseError } from '@midpath/core';

const EXAMPLE = 'Say its name and a number from 0 to 7, like Wise Mind 5.';

/** Anyone nearby can hear a reply, so none contains anything from the card. */
export const SPEECH = {
  prompt: `Which skill did you use? ${EXAMPLE}`,
  help: `Tell me a skill and how it went, from 0, didn’t think of it, to 7, came naturally and helped. I can’t help in a crisis: for that, call your local emergency number, or tap Crisis in the Midpath app. Which skill did you use?`,
  tooLong: 'That was too long for me. Could you say just the skills and their ratings?',
  goodbye: 'Okay. Take care.',
  checkInAgain: 'To answer, check in again with the skill and its number.',
  unlinked:
    'I’m not linked to your Midpath account. Open Voice assistant in the Midpath app to link me.',
  cardDeleted:
    'Today’s card was deleted, so I haven’t saved anything. Restore it or start a new one in the Midpath app, then try again.',
  invalidRequest:
    'This shortcut isn’t sending your words as a field called text. Check its steps in the Midpath app.',
  failure: 'Sorry, I couldn’t save that. Please try again in a moment.',
};

function buildQuestion(error: VoiceParseError, skills: readonly Skill[]): string {
  const name = 'skillId' in error && skills.find(({ id }) => id === error.skillId)?.name;
  switch (error.type) {
    case 'utteranceTooLong':
      return SPEECH.tooLong;
    case 'otherDate':
      return 'I can only add to today’s card. Which skill did you use today?';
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

export function buildCheckInSpeech(
  savedCount: number,
  parseErrors: readonly VoiceParseError[],
  skills: readonly Skill[],
): string {
  const confirmation = `Saved ${savedCount} ${savedCount === 1 ? 'skill' : 'skills'} to today’s card.`;
  const questions = new Set(parseErrors.map((error) => buildQuestion(error, skills)));
  return [...(savedCount > 0 ? [confirmation] : []), ...questions].join(' ');
}
