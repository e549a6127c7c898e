import { MAX_SKILL_RATING, MAX_TARGET_RATING } from '../../card/schemas';
import { parseNumber, parseYesOrNo } from '../csv/cells';
import { groupByKey } from '../groupByKey';
import {
  isBinaryColumn,
  type ColumnRole,
  type MatchedColumn,
  type NumberRange,
  type SpreadsheetColumn,
} from './columns';

/** How the values of a mood, target or skill column become ratings. */
export type RatingConversion =
  | { type: 'unchanged' }
  | ({ type: 'linear' } & NumberRange)
  /** Yes, or any number above 0, becomes the skill rating `rating`. */
  | { type: 'tick'; rating: number };

/** `uncertain` and `unstated` columns fit Midpath's scale but state none. `uncertain` ones are beside columns that do not fit. */
const QUESTION_CAUSES = [
  'stated',
  'observed',
  'uncertain',
  'skill',
  'unstated',
  'unstatedSkill',
] as const;

/** One question for all the columns that appear to share a scale. */
export interface ScaleQuestion {
  key: string;
  cause: (typeof QUESTION_CAUSES)[number];
  columns: SpreadsheetColumn[];
  options: RatingConversion[];
  /** Applies unless the user chooses another option. Without it, the user must choose. */
  defaultOption: RatingConversion | undefined;
}

/** The roles whose ratings are from 0 to 5. */
const RATED_ROLES: ColumnRole[] = ['mood', 'target'];
const COMMON_MAXIMUMS = [MAX_TARGET_RATING, 7, 10, 100];
const USED_SKILL_RATINGS = [4, 5, 6, 7];

function hasOtherScale({ statedRange, valueRange }: SpreadsheetColumn, max: number): boolean {
  if (statedRange) return statedRange.min !== 0 || statedRange.max !== max;
  return valueRange !== null && (valueRange.min < 0 || valueRange.max > max);
}

/** Returns the usual scales that hold every value of `columns`, the narrowest first. */
function listFittingScales(columns: readonly SpreadsheetColumn[]): NumberRange[] {
  const min = Math.min(...columns.map(({ valueRange }) => valueRange?.min ?? 1));
  const max = Math.max(...columns.map(({ valueRange }) => valueRange?.max ?? 1));
  if (min < 0) return [{ min: -Math.max(-min, max), max: Math.max(-min, max) }];
  return COMMON_MAXIMUMS.filter((scaleMax) => scaleMax >= max && (scaleMax <= 10 || max > 10))
    .flatMap((scaleMax) => [0, 1].map((scaleMin) => ({ min: scaleMin, max: scaleMax })))
    .filter((scale) => scale.min <= min && !(scale.min === 0 && scale.max === MAX_TARGET_RATING));
}

function getCause(
  { column, match }: MatchedColumn,
  isSheetOnOtherScale: boolean,
): ScaleQuestion['cause'] | null {
  const isUncertain = isSheetOnOtherScale && !column.statedRange;
  if (match.role === 'skill') {
    const isTicked = column.isYesOrNo || (isBinaryColumn(column) && !column.statedRange);
    if (hasOtherScale(column, MAX_SKILL_RATING) || isTicked || isUncertain) return 'skill';
    return column.statedRange ? null : 'unstatedSkill';
  }
  if (!RATED_ROLES.includes(match.role)) return null;
  if (hasOtherScale(column, MAX_TARGET_RATING)) return column.statedRange ? 'stated' : 'observed';
  if (column.statedRange) return null;
  return isUncertain ? 'uncertain' : 'unstated';
}

function listOptions(
  cause: ScaleQuestion['cause'],
  columns: readonly SpreadsheetColumn[],
): RatingConversion[] {
  const unchanged = { type: 'unchanged' } as const;
  // The skill scale is categorical, so no other scale maps onto it.
  const tickOptions = USED_SKILL_RATINGS.map((rating) => ({ type: 'tick' as const, rating }));
  if (cause === 'skill') return [...tickOptions, unchanged];
  if (cause === 'unstatedSkill') return [unchanged, ...tickOptions];
  const statedRange = columns[0]?.statedRange;
  const scales = statedRange ? [statedRange] : listFittingScales(columns);
  const options = scales.map((scale) => ({ type: 'linear' as const, ...scale }));
  return cause === 'stated' || cause === 'observed'
    ? [...options, unchanged]
    : [unchanged, ...options];
}

/** Returns what to ask about the columns that are not, or may not be, on Midpath's scales. */
export function listScaleQuestions(matchedColumns: readonly MatchedColumn[]): ScaleQuestion[] {
  const isSheetOnOtherScale = matchedColumns.some(
    ({ column, match }) =>
      RATED_ROLES.includes(match.role) && hasOtherScale(column, MAX_TARGET_RATING),
  );
  return QUESTION_CAUSES.flatMap((cause) => {
    const groups = groupByKey(
      matchedColumns.filter(
        (matchedColumn) => getCause(matchedColumn, isSheetOnOtherScale) === cause,
      ),
      // A sheet often rates mood on a scale of its own.
      ({ column, match }) => JSON.stringify(column.statedRange ?? match.role),
    );
    return Array.from(groups.values(), (group) => {
      const columns = group.map(({ column }) => column);
      // An answer applies only to the columns that it was given for.
      const key = `${cause}:${columns.map(({ index }) => index).join()}`;
      const options = listOptions(cause, columns);
      const hasDefault = cause === 'unstated' || cause === 'unstatedSkill';
      return { key, cause, columns, options, defaultOption: hasDefault ? options[0] : undefined };
    });
  });
}

/** Returns the nearest rating from 0 to `maxRating`, or null if `value` is outside the source scale. */
export function scaleRating(value: number, scale: NumberRange, maxRating: number): number | null {
  if (value < scale.min || value > scale.max) return null;
  return Math.round(((value - scale.min) * maxRating) / (scale.max - scale.min));
}

/** Returns null for a cell that cannot be converted, and undefined for a skill that is not ticked. */
export function convertRating(
  cell: string,
  conversion: RatingConversion,
  maxRating: number,
): number | null | undefined {
  const value = parseNumber(cell);
  if (conversion.type === 'tick') {
    const isTicked = value === null ? parseYesOrNo(cell) : value > 0;
    if (isTicked === null) return null;
    return isTicked ? conversion.rating : undefined;
  }
  const scale = conversion.type === 'linear' ? conversion : { min: 0, max: maxRating };
  return value === null ? null : scaleRating(value, scale, maxRating);
}
