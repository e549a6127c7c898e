import { getEveningDateAt } from '../card/cardDate';
import type { DiaryEntry, EntryTarget, Target } from '../card/schemas';
import type { NotificationOccurrence } from './occurrences';

export interface CardProgress {
  entry: Pick<DiaryEntry, 'deletedAt' | 'isFinished' | 'mood'> | undefined;
  targets: readonly Pick<Target, 'id' | 'active' | 'deletedAt'>[];
  findAnswer: (targetId: string) => Pick<EntryTarget, 'deletedAt' | 'rating'> | undefined;
}

/** True after "Save card", or once the mood and every target are rated. A mood alone is not enough. */
export function isCardFinished({ entry, targets, findAnswer }: CardProgress): boolean {
  if (entry?.deletedAt !== null) return false;
  if (entry.isFinished) return true;
  const answers = targets
    .filter(({ active, deletedAt }) => active && deletedAt === null)
    .map(({ id }) => findAnswer(id));
  return (
    entry.mood !== null &&
    answers.length > 0 &&
    answers.every((answer) => answer?.deletedAt === null && answer.rating !== null)
  );
}

/** Returns the date of the card that a diary reminder asks for, or null for another notification. */
export function getRemindedCardDate({
  content,
  date,
  time,
}: NotificationOccurrence): string | null {
  return content.data.type === 'diary' ? getEveningDateAt(date, time) : null;
}

export function omitFinishedCardReminders(
  occurrences: readonly NotificationOccurrence[],
  finishedCardDates: readonly string[],
): NotificationOccurrence[] {
  return occurrences.filter(
    (occurrence) => !finishedCardDates.some((date) => date === getRemindedCardDate(occurrence)),
  );
}
