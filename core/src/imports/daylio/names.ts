import { normalizeText } from '../../text';
import { memoizeByCell } from '../csv/cells';
import { capitalizeName } from '../newItems';
import type { DaylioEntry } from './parseDaylioCsv';

/** A mood or an activity, under its first spelling in the file. */
export interface DaylioName {
  /** The name without case or accents. */
  key: string;
  label: string;
  entryCount: number;
}

export interface DaylioNames {
  moods: DaylioName[];
  activities: DaylioName[];
}

export interface DaylioChoices {
  /** Moods from 0 to 5, by `DaylioName.key`. An entry whose name has none is imported without a mood. */
  moodsByKey: ReadonlyMap<string, number | null>;
  excludedActivityKeys: ReadonlySet<string>;
}

const DEFAULT_MOODS = { rad: 5, good: 4, meh: 3, bad: 1, awful: 0 };

/** Rates Daylio's five English moods, and includes every activity. */
export function suggestDaylioChoices(): DaylioChoices {
  return { moodsByKey: new Map(Object.entries(DEFAULT_MOODS)), excludedActivityKeys: new Set() };
}

function countNames(spellings: readonly string[]): DaylioName[] {
  const getKey = memoizeByCell(normalizeText);
  const names = new Map<string, DaylioName>();
  for (const spelling of spellings.filter(Boolean)) {
    const key = getKey(spelling);
    const name = names.get(key) ?? { key, label: capitalizeName(spelling), entryCount: 0 };
    name.entryCount += 1;
    names.set(key, name);
  }
  return [...names.values()].sort((left, right) => right.entryCount - left.entryCount);
}

function getMoodRank({ key }: DaylioName): number {
  const defaultKeys = Object.keys(DEFAULT_MOODS);
  return defaultKeys.includes(key) ? defaultKeys.indexOf(key) : defaultKeys.length;
}

/** Lists the moods and activities of `entries`: Daylio's own moods from the best, then the most used names. */
export function listDaylioNames(entries: readonly DaylioEntry[]): DaylioNames {
  return {
    moods: countNames(entries.map(({ moodName }) => moodName)).sort(
      (left, right) => getMoodRank(left) - getMoodRank(right) || right.entryCount - left.entryCount,
    ),
    activities: countNames(entries.flatMap(({ activities }) => activities)),
  };
}
