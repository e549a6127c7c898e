import { computeMean } from '../../analytics/statistics';
import type { CardAnswer } from '../../card/edits';
import { normalizeText } from '../../text';
import type { ImportContent, ImportedCard, SkippedItem } from '../content';
import { memoizeByCell } from '../csv/cells';
import { groupByKey } from '../groupByKey';
import { findKnownItem, type KnownItems } from '../knownItems';
import { buildNewActivity, capitalizeName } from '../newItems';
import type { DaylioChoices } from './names';
import type { DaylioEntries, DaylioEntry } from './parseDaylioCsv';

/** Returns a day's notes in order of time, each under its time and title. */
function joinNotes(dayEntries: readonly DaylioEntry[]): string {
  return dayEntries
    .filter(({ title, note, scales }) => title || note || scales)
    .sort(
      (left, right) => left.minuteOfDay - right.minuteOfDay || right.lineNumber - left.lineNumber,
    )
    .map(({ time, title, note, scales }) => {
      const heading = [time, title].filter(Boolean).join(' · ');
      return [heading, note, scales].filter(Boolean).join('\n');
    })
    .join('\n\n');
}

/** Makes one card of each day's entries. Its mood is their rounded mean. */
export function convertDaylioEntries(
  { entries, skippedRows }: DaylioEntries,
  { moodsByKey, excludedActivityKeys }: DaylioChoices,
  knownItems: KnownItems,
): ImportContent {
  const toggles = knownItems.activities.filter(({ item }) => item.unit === 'toggle');
  const getKey = memoizeByCell(normalizeText);
  const getMood = ({ moodName }: DaylioEntry): number | null =>
    moodsByKey.get(getKey(moodName)) ?? null;
  const getActivity = memoizeByCell(
    (name) =>
      findKnownItem(toggles, name, getKey) ?? buildNewActivity(capitalizeName(name), 'toggle'),
  );

  function buildCard(date: string, dayEntries: DaylioEntry[]): ImportedCard {
    const answers: CardAnswer[] = [];
    const moods = dayEntries.map(getMood).filter((mood) => mood !== null);
    if (moods.length > 0) answers.push({ type: 'mood', mood: Math.round(computeMean(moods)) });
    const note = joinNotes(dayEntries);
    if (note !== '') answers.push({ type: 'note', note });

    const activityIds = new Set<string>();
    for (const name of dayEntries.flatMap(({ activities }) => activities)) {
      if (excludedActivityKeys.has(getKey(name))) continue;
      const activity = getActivity(name);
      if (!activityIds.has(activity.id)) answers.push({ type: 'activity', activity, value: 1 });
      activityIds.add(activity.id);
    }
    return { type: 'card', date, answers, entryFields: { isImported: true } };
  }

  const unmappedMoods = entries
    .filter((entry) => entry.moodName !== '' && getMood(entry) === null)
    .map(({ lineNumber, moodName }): SkippedItem => ({
      reason: 'unmappedMood',
      lineNumber,
      excerpt: moodName,
    }));
  const entriesByDate = groupByKey(entries, ({ date }) => date);
  return {
    items: Array.from(entriesByDate, ([date, dayEntries]) => buildCard(date, dayEntries)),
    skippedItems: [...skippedRows, ...unmappedMoods],
  };
}
