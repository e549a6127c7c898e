import type { CardAnswer, TargetItem } from '../../card/edits';
import {
  MAX_ACTED_COUNT,
  MAX_ACTIVITY_MINUTES,
  MAX_MOOD,
  MAX_SKILL_RATING,
  MAX_TARGET_RATING,
} from '../../card/schemas';
import { isBlankCell, parseDuration, parseNumber, parseYesOrNo } from '../csv/cells';
import type { SourceUnit } from '../newItems';
import type { ColumnMatch } from './columns';
import { convertRating, type RatingConversion } from './scales';

export type ParsedAnswer = CardAnswer | 'blank' | 'invalid';

/** A number of times also says that the user acted. In an "acted" column, 1 is only a yes. */
function parseActed(cell: string, role: 'acted' | 'count', target: TargetItem): ParsedAnswer {
  const count = parseNumber(cell) ?? 0;
  const minCount = role === 'count' ? 1 : 2;
  if (Number.isInteger(count) && count >= minCount && count <= MAX_ACTED_COUNT)
    return { type: 'target', target, changes: { acted: true, count } };
  const acted = parseYesOrNo(cell);
  return acted === null ? 'invalid' : { type: 'target', target, changes: { acted } };
}

function parseActivityValue(cell: string, unit: SourceUnit): number | null {
  const value = unit === 'toggle' ? parseYesOrNo(cell) : parseDuration(cell, unit);
  if (value === null) return null;
  return Number(value) >= 0 && Number(value) <= MAX_ACTIVITY_MINUTES ? Number(value) : null;
}

function buildAnswer(
  value: number | null | undefined,
  build: (value: number) => CardAnswer,
): ParsedAnswer {
  if (value === undefined) return 'blank';
  return value === null ? 'invalid' : build(value);
}

/** Reads one cell of a column that holds a mood, a target, a skill or an activity. */
export function parseAnswer(
  cell: string,
  match: ColumnMatch,
  conversion: RatingConversion,
): ParsedAnswer {
  if (isBlankCell(cell)) return 'blank';
  switch (match.role) {
    case 'mood':
      return buildAnswer(convertRating(cell, conversion, MAX_MOOD), (mood) => ({
        type: 'mood',
        mood,
      }));
    case 'target':
      return buildAnswer(convertRating(cell, conversion, MAX_TARGET_RATING), (rating) => ({
        type: 'target',
        target: match.target,
        changes: { rating },
      }));
    case 'acted':
    case 'count':
      return parseActed(cell, match.role, match.target);
    case 'skill':
      return buildAnswer(convertRating(cell, conversion, MAX_SKILL_RATING), (rating) => ({
        type: 'skill',
        skill: match.skill,
        rating,
      }));
    case 'activity':
      return buildAnswer(parseActivityValue(cell, match.unit), (value) => ({
        type: 'activity',
        activity: match.activity,
        value,
      }));
    default:
      return 'blank';
  }
}
