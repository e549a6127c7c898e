import type { ActivityItem, TargetItem } from '../../card/edits';
import { normalizeHeading } from '../csv/header';
import { findKnownItem, type KnownItem, type KnownItems } from '../knownItems';
import {
  acceptsSourceUnit,
  buildNewActivity,
  buildNewSkill,
  buildNewTarget,
  type SourceUnit,
} from '../newItems';
import {
  isBinaryColumn,
  type ColumnMatch,
  type ColumnRole,
  type MatchedColumn,
  type Spreadsheet,
  type SpreadsheetColumn,
} from './columns';
import { matchExportHeadings } from './exportHeadings';
import { getColumnName, getNameKey, HEADING_PATTERNS } from './headingNames';

function hasWord({ heading }: SpreadsheetColumn, meaning: keyof typeof HEADING_PATTERNS): boolean {
  return HEADING_PATTERNS[meaning].test(normalizeHeading(heading));
}

function findColumnItem<Item>(
  knownItems: readonly KnownItem<Item>[],
  { heading }: SpreadsheetColumn,
): Item | undefined {
  return findKnownItem(knownItems, heading, getNameKey);
}

function suggestUnit(column: SpreadsheetColumn, knownActivity?: ActivityItem): SourceUnit {
  if (hasWord(column, 'hours')) return 'hours';
  if (hasWord(column, 'minutes')) return 'minutes';
  if (isBinaryColumn(column)) return 'toggle';
  const looksLikeHours =
    knownActivity?.displayUnit === 'hours' ||
    column.hasFractions ||
    column.sampleValues.some((value) => value.includes(':'));
  return looksLikeHours && (column.valueRange?.min ?? 0) <= 24 ? 'hours' : 'minutes';
}

/** Returns the match of a column of activity values in `unit`. */
export function buildActivityMatch(
  column: SpreadsheetColumn,
  unit: SourceUnit,
  { activities }: KnownItems,
): ColumnMatch {
  const candidates = activities.filter(({ item }) => acceptsSourceUnit(item, unit));
  const activity =
    findColumnItem(candidates, column) ?? buildNewActivity(getColumnName(column), unit);
  return { role: 'activity', activity, unit };
}

/** Returns the target named after `column`, for one that the account does not have. */
export function buildColumnTarget(column: SpreadsheetColumn, role: ColumnRole): TargetItem {
  if (role !== 'target') return buildNewTarget(getColumnName(column), 'behaviour');
  return buildNewTarget(getColumnName(column), hasWord(column, 'urge') ? 'urge' : 'feeling');
}

/** Returns the match of `column` in `role`, with the item that its heading names or else a new one. */
export function buildColumnMatch(
  column: SpreadsheetColumn,
  role: ColumnRole,
  knownItems: KnownItems,
): ColumnMatch {
  switch (role) {
    case 'target':
    case 'acted':
    case 'count':
      return {
        role,
        target: findColumnItem(knownItems.targets, column) ?? buildColumnTarget(column, role),
      };
    case 'skill':
      return {
        role,
        skill: findColumnItem(knownItems.skills, column) ?? buildNewSkill(getColumnName(column)),
      };
    case 'activity': {
      const unit = suggestUnit(column, findColumnItem(knownItems.activities, column));
      return buildActivityMatch(column, unit, knownItems);
    }
    default:
      return { role };
  }
}

function suggestRole(
  column: SpreadsheetColumn,
  { columns, dateIndex }: Spreadsheet,
  knownItems: KnownItems,
): ColumnRole {
  const nameKey = getNameKey(column.heading);
  if (column.index === dateIndex) return 'date';
  if (nameKey === 'mood') return 'mood';
  if (hasWord(column, 'note')) return 'note';
  if (nameKey === '') return 'ignored';
  if (findColumnItem(knownItems.skills, column)) return 'skill';

  const hasUrgeColumn = columns.some(
    (other) => other !== column && getNameKey(other.heading) === nameKey && hasWord(other, 'urge'),
  );
  const isTarget = hasUrgeColumn || findColumnItem(knownItems.targets, column) !== undefined;
  if (isTarget && hasWord(column, 'count')) return 'count';
  if (hasWord(column, 'acted')) return 'acted';
  if ((isTarget && column.isYesOrNo) || (hasUrgeColumn && isBinaryColumn(column)))
    return hasWord(column, 'urge') ? 'ignored' : 'acted';
  if (isTarget || hasWord(column, 'urge')) return 'target';

  if (hasWord(column, 'hours') || hasWord(column, 'minutes')) return 'activity';
  if (hasWord(column, 'skill')) return column.valueRange || column.isYesOrNo ? 'skill' : 'note';
  if (column.statedRange && column.statedRange.max > 1) return 'target';
  return findColumnItem(knownItems.activities, column) ? 'activity' : 'ignored';
}

/** Makes "Gambling urge" and "Gambling acted" one new target, which is a behaviour. */
function mergeNewTargets(matchedColumns: MatchedColumn[]): MatchedColumn[] {
  const actedTargets = matchedColumns.flatMap(({ match }) =>
    match.role === 'acted' || match.role === 'count' ? [match.target] : [],
  );
  return matchedColumns.map(({ column, match }) => {
    if (match.role !== 'target') return { column, match };
    const target = actedTargets.find(({ id }) => id === match.target.id) ?? match.target;
    return { column, match: { role: 'target', target } };
  });
}

/** Suggests a match for each column, by its heading and values. A column that says too little is ignored. */
export function suggestColumnMatches(sheet: Spreadsheet, knownItems: KnownItems): MatchedColumn[] {
  const exportMatches = matchExportHeadings(sheet.table.headings, knownItems);
  return mergeNewTargets(
    sheet.columns.map((column) => ({
      column,
      match:
        exportMatches[column.index] ??
        buildColumnMatch(column, suggestRole(column, sheet, knownItems), knownItems),
    })),
  );
}
