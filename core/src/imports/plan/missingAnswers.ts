import { isTargetAnswered } from '../../card/assemble';
import type { CardAnswer } from '../../card/edits';
import { pickTargetDetails, type EntryTarget } from '../../card/schemas';
import { isSupportedRow } from '../../rows/support';
import { getAnswerRow } from '../answerRows';
import type { AccountReader, ImportedCard } from '../content';
import { filterFields, hasAnyField } from '../fields';

/** Returns the part of `answer` that the account leaves unanswered on `date`. */
function findMissingAnswer(
  date: string,
  answer: CardAnswer,
  account: AccountReader,
): CardAnswer | undefined {
  const { collection, id, values } = getAnswerRow(date, answer);
  const row = account.findRow(collection, id);
  if (!row) return answer;
  const changes = filterFields(
    values,
    (field, value) =>
      value !== null && row[field] === null && !(field === 'count' && row.acted === false),
  );
  if (!hasAnyField(changes) || !isSupportedRow(collection, row)) return undefined;
  if (answer.type !== 'target') return answer;
  // A target that is partly answered keeps the label and kind that it was recorded under.
  const entryTarget = row as unknown as EntryTarget;
  const details = isTargetAnswered(entryTarget) ? pickTargetDetails(entryTarget) : {};
  return { type: 'target', target: { ...answer.target, ...details }, changes };
}

/** Returns the answers of `card` that overwrite nothing. */
export function listMissingAnswers(card: ImportedCard, account: AccountReader): CardAnswer[] {
  const { date, answers } = card;
  if (!account.findRow('diaryEntries', date)) return answers;
  return answers.flatMap((answer) => findMissingAnswer(date, answer, account) ?? []);
}
