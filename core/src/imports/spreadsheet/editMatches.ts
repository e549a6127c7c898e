import type { KnownItems } from '../knownItems';
import { acceptsSourceUnit, buildNewActivity, buildNewSkill } from '../newItems';
import type { ColumnMatch, MatchedColumn, SpreadsheetColumn } from './columns';
import { getColumnName } from './headingNames';
import { buildColumnTarget } from './suggestMatches';

/** Returns the `index` of the column that is matched to the date, or -1. */
export function getDateIndex(matchedColumns: readonly MatchedColumn[]): number {
  return matchedColumns.find(({ match }) => match.role === 'date')?.column.index ?? -1;
}

/** Returns why `matchedColumns` cannot be imported yet. */
export function findMatchProblem(
  matchedColumns: readonly MatchedColumn[],
): 'noDate' | 'noAnswers' | null {
  if (getDateIndex(matchedColumns) < 0) return 'noDate';
  const hasAnswers = matchedColumns.some(({ match }) => !['date', 'ignored'].includes(match.role));
  return hasAnswers ? null : 'noAnswers';
}

export function getMatchItem(
  match: ColumnMatch,
): { section: keyof KnownItems; id: string; label: string } | null {
  if ('target' in match) return { section: 'targets', ...match.target };
  if (match.role === 'activity') return { section: 'activities', ...match.activity };
  if (match.role !== 'skill') return null;
  return { section: 'skills', id: match.skill.id, label: match.skill.name };
}

/** Sets the match of `column`. There is one date column, and the columns of one target agree on its kind. */
export function replaceColumnMatch(
  matchedColumns: readonly MatchedColumn[],
  column: SpreadsheetColumn,
  match: ColumnMatch,
): MatchedColumn[] {
  return matchedColumns.map((other): MatchedColumn => {
    if (other.column === column) return { column, match };
    if (match.role === 'date' && other.match.role === 'date')
      return { ...other, match: { role: 'ignored' } };
    if ('target' in match && 'target' in other.match && other.match.target.id === match.target.id)
      return { ...other, match: { ...other.match, target: match.target } };
    return other;
  });
}

function listCandidateMatches(
  { column, match }: MatchedColumn,
  matchedColumns: readonly MatchedColumn[],
  knownItems: KnownItems,
): ColumnMatch[] {
  const name = getColumnName(column);
  if ('target' in match) {
    return [
      buildColumnTarget(column, match.role),
      ...knownItems.targets.map(({ item }) => item),
      ...matchedColumns.flatMap((other) => ('target' in other.match ? other.match.target : [])),
    ].map((target) => ({ ...match, target }));
  }
  if (match.role === 'skill') {
    const skills = [buildNewSkill(name), ...knownItems.skills.map(({ item }) => item)];
    return skills.map((skill) => ({ ...match, skill }));
  }
  if (match.role !== 'activity') return [];
  return [buildNewActivity(name, match.unit), ...knownItems.activities.map(({ item }) => item)]
    .filter((activity) => acceptsSourceUnit(activity, match.unit))
    .map((activity) => ({ ...match, activity }));
}

/**
 * Returns the column's match with each item that it can have, by label. The first is named after the
 * column, and is new unless an item already has that label.
 */
export function listItemMatches(
  matchedColumn: MatchedColumn,
  matchedColumns: readonly MatchedColumn[],
  knownItems: KnownItems,
): Map<string, ColumnMatch> {
  const [newMatch, ...otherMatches] = listCandidateMatches(
    matchedColumn,
    matchedColumns,
    knownItems,
  );
  const matchesByLabel = new Map<string, ColumnMatch>();
  for (const match of newMatch ? [newMatch, ...otherMatches, matchedColumn.match] : []) {
    const label = getMatchItem(match)?.label ?? '';
    const earlierMatch = matchesByLabel.get(label) ?? newMatch;
    if (earlierMatch === newMatch || match === matchedColumn.match)
      matchesByLabel.set(label, match);
  }
  return matchesByLabel;
}
