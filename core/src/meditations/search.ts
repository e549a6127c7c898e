import { findMatches } from '../search/findMatches';
import { buildSearchText, type SearchEntry } from '../search/searchText';
import { normalizeText } from '../text';
import { isBuiltInPractice, type Meditation, type MeditationTheme } from './catalogue';
import { roundToMinutes } from './playback';

export const MEDITATION_LENGTHS = ['upTo5', 'upTo15', 'upTo30', 'over30'] as const;

export type MeditationLength = (typeof MEDITATION_LENGTHS)[number];

/** A null field matches every meditation. */
export interface MeditationFilter {
  query: string;
  theme: MeditationTheme | null;
  teacher: string | null;
  length: MeditationLength | null;
}

export const EMPTY_MEDITATION_FILTER: MeditationFilter = {
  query: '',
  theme: null,
  teacher: null,
  length: null,
};

/** Holds every field that a search reads, so that a scan does not touch `meditation`. */
export interface MeditationIndexEntry extends SearchEntry {
  meditation: Meditation;
  theme: MeditationTheme;
  teacher: string;
  length: MeditationLength;
}

export interface TeacherCount {
  teacher: string;
  meditationCount: number;
}

/** Uses the rounded minutes that the list shows, so that "5 min" is always within `upTo5`. */
function classifyLength(durationSec: number): MeditationLength {
  const minuteCount = roundToMinutes(durationSec);
  if (minuteCount <= 5) return 'upTo5';
  if (minuteCount <= 15) return 'upTo15';
  return minuteCount <= 30 ? 'upTo30' : 'over30';
}

function sortMeditations(meditations: readonly Meditation[]): Meditation[] {
  const recordings = meditations
    .filter((meditation) => !isBuiltInPractice(meditation))
    .map((meditation) => ({
      meditation,
      sortKey: meditation.title.replace(/^["“‘«(. ]+/, '').toLowerCase(),
    }))
    .sort((left, right) =>
      left.sortKey < right.sortKey ? -1 : Number(left.sortKey > right.sortKey),
    )
    .map(({ meditation }) => meditation);
  return [...meditations.filter(isBuiltInPractice), ...recordings];
}

/** Normalizes the searchable text once. Built-in practices come first, then recordings by title. */
export function buildMeditationIndex(
  meditations: readonly Meditation[],
  themeLabels: Record<MeditationTheme, string>,
): MeditationIndexEntry[] {
  // Entries that are allocated in scan order stay adjacent in memory, which a large catalogue needs.
  return sortMeditations(meditations).map((meditation) => {
    const { title, theme, teacher, durationSec } = meditation;
    return {
      meditation,
      theme,
      teacher,
      length: classifyLength(durationSec),
      searchFields: [buildSearchText(`${title} ${teacher} ${themeLabels[theme]}`)],
    };
  });
}

/** Returns the meditations that pass the filter, those whose title, teacher or theme best match `query` first. */
export function searchMeditations(
  index: readonly MeditationIndexEntry[],
  { query, theme, teacher, length }: MeditationFilter,
): Meditation[] {
  const meditations: Meditation[] = [];
  for (const entry of findMatches(index, query, 'meditations')) {
    const isIncluded =
      (theme === null || entry.theme === theme) &&
      (teacher === null || entry.teacher === teacher) &&
      (length === null || entry.length === length);
    if (isIncluded) meditations.push(entry.meditation);
  }
  return meditations;
}

/** Returns the teachers whose name contains `query`, those with the most meditations first. */
export function countMeditationsByTeacher(
  meditations: readonly Meditation[],
  query: string,
): TeacherCount[] {
  const counts = new Map<string, number>();
  meditations.forEach(({ teacher }) => counts.set(teacher, (counts.get(teacher) ?? 0) + 1));
  const normalizedQuery = normalizeText(query);
  return Array.from(counts, ([teacher, meditationCount]) => ({ teacher, meditationCount }))
    .filter(({ teacher }) => normalizeText(teacher).includes(normalizedQuery))
    .sort(
      (left, right) =>
        right.meditationCount - left.meditationCount || (left.teacher < right.teacher ? -1 : 1),
    );
}
