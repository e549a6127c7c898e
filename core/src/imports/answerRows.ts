import type { CardAnswer } from '../card/edits';
import { getEntryItemId } from '../card/schemas';
import type { CardCollection } from '../rows/collections';

/** Where an answer is stored, and the values that it stores there. */
export interface AnswerRow {
  collection: CardCollection;
  id: string;
  /** Empty for the mood and the note. */
  label: string;
  values: Record<string, unknown>;
}

export function getAnswerRow(date: string, answer: CardAnswer): AnswerRow {
  switch (answer.type) {
    case 'mood':
      return { collection: 'diaryEntries', id: date, label: '', values: { mood: answer.mood } };
    case 'note':
      return { collection: 'diaryEntries', id: date, label: '', values: { note: answer.note } };
    case 'target':
      return {
        collection: 'entryTargets',
        id: getEntryItemId(date, answer.target.id),
        label: answer.target.label,
        values: answer.changes,
      };
    case 'skill':
      return {
        collection: 'entrySkills',
        id: getEntryItemId(date, answer.skill.id),
        label: answer.skill.name,
        values: { rating: answer.rating },
      };
    case 'activity':
      return {
        collection: 'entryActivities',
        id: getEntryItemId(date, answer.activity.id),
        label: answer.activity.label,
        values: { value: answer.value },
      };
  }
}
