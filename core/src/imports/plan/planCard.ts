import type { DiaryCard } from '../../card/assemble';
import { listItemAnswers, type CardAnswer } from '../../card/edits';
import { MAX_CARD_SECTION_ITEM_COUNT, MAX_NOTE_LENGTH } from '../../card/schemas';
import { isDuplicateLabel } from '../../text';
import { getAnswerRow } from '../answerRows';
import type { AccountReader, ImportedCard, SkippedItem } from '../content';
import { groupByKey } from '../groupByKey';
import { listMissingAnswers } from './missingAnswers';

export interface CardPlan {
  card: ImportedCard;
  /** A note that is too long for a card, or whose day has another. */
  displacedNote: string | undefined;
  existingAnswerCount: number;
  skippedItems: SkippedItem[];
}

/** Leaves out an answer that the card has under another id, such as a second "Walk". */
function removeSameLabelAnswers(answers: CardAnswer[], existingCard: DiaryCard): CardAnswer[] {
  if (answers.length === 0) return answers;
  const { date } = existingCard;
  const existingRows = listItemAnswers(existingCard).map((answer) => getAnswerRow(date, answer));
  return answers.filter((answer) => {
    const { collection, id, label } = getAnswerRow(date, answer);
    const otherRows = existingRows.filter((row) => row.collection === collection && row.id !== id);
    return !isDuplicateLabel(
      label,
      otherRows.map((row) => row.label),
    );
  });
}

function listExcessAnswers(answers: CardAnswer[]): CardAnswer[] {
  if (answers.length <= MAX_CARD_SECTION_ITEM_COUNT) return [];
  const sections = [...groupByKey(answers, ({ type }) => type).values()];
  return sections.flatMap((section) => section.slice(MAX_CARD_SECTION_ITEM_COUNT));
}

/** Reduces `card` to what `existingCard`, the account's card of that day, lacks. */
export function planCard(
  card: ImportedCard,
  existingCard: DiaryCard | undefined,
  account: AccountReader,
): CardPlan {
  const { date } = card;
  const noteAnswer = card.answers.find((answer) => answer.type === 'note');
  const note = noteAnswer?.note ?? '';
  const existingNote = existingCard?.entry.note ?? '';
  const isNoteDisplaced =
    existingNote === '' ? note.length > MAX_NOTE_LENGTH : !existingNote.includes(note.trim());

  const excessAnswers = new Set(listExcessAnswers(card.answers));
  const candidates = card.answers.filter(
    (answer) => !excessAnswers.has(answer) && !(isNoteDisplaced && answer === noteAnswer),
  );
  const missingAnswers = listMissingAnswers({ ...card, answers: candidates }, account);
  const answers = existingCard
    ? removeSameLabelAnswers(missingAnswers, existingCard)
    : missingAnswers;

  return {
    card: { type: 'card', date, answers, entryFields: existingCard ? {} : card.entryFields },
    displacedNote: isNoteDisplaced ? note : undefined,
    existingAnswerCount: candidates.length - answers.length,
    skippedItems: Array.from(excessAnswers, (answer) => ({
      reason: 'limitReached',
      date,
      excerpt: getAnswerRow(date, answer).label,
    })),
  };
}
