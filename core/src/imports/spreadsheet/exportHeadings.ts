import { TARGET_KINDS } from '../../card/schemas';
import { normalizeText } from '../../text';
import { memoizeByCell, normalizeCell } from '../csv/cells';
import { findKnownItem, type KnownItems } from '../knownItems';
import {
  acceptsSourceUnit,
  buildNewActivity,
  buildNewSkill,
  buildNewTarget,
  deriveImportId,
  type SourceUnit,
} from '../newItems';
import type { ColumnMatch } from './columns';

/** A heading of Midpath's own CSV, such as "Target: Shame (0-5)". */
interface ExportHeading {
  role: 'target' | 'acted' | 'count' | 'skill' | 'activity';
  name: string;
  /** The text in the closing brackets, in lower case. */
  suffix: string;
}

const ITEM_HEADING_PATTERN = /^(target|acted|skill|activity): *(\S.*?) *[(（]([^()]*)[)）]$/i;
const COUNT_HEADING_PATTERN = /^(count): *(\S.*)$/i;
const OTHER_HEADINGS = ['date', 'mood (0-5)', 'note'];

function parseExportHeading(heading: string): ExportHeading | undefined {
  const [, role, name = '', suffix = ''] =
    ITEM_HEADING_PATTERN.exec(heading) ?? COUNT_HEADING_PATTERN.exec(heading) ?? [];
  if (role === undefined) return undefined;
  return { role: role.toLowerCase() as ExportHeading['role'], name, suffix: suffix.toLowerCase() };
}

/** True for Midpath's own CSV, even with columns that the user has added. */
export function hasExportHeadings(headings: readonly string[]): boolean {
  const names = headings.map(normalizeCell).filter(Boolean);
  return (
    OTHER_HEADINGS.every((heading) => names.includes(heading)) &&
    (names.length === OTHER_HEADINGS.length || headings.some(parseExportHeading))
  );
}

/** Returns a match for each heading that Midpath's CSV export wrote. Every item keeps its label. */
export function matchExportHeadings(
  headings: readonly string[],
  knownItems: KnownItems,
): (ColumnMatch | undefined)[] {
  const parsedHeadings = headings.map(parseExportHeading);
  const getKey = memoizeByCell(normalizeText);
  const usedIds = new Set<string>();

  /** Two of the file's items can have one label, or count as one built-in item. */
  function assignUniqueId<Item extends { id: string }>(role: string, item: Item): Item {
    let { id } = item;
    while (usedIds.has(role + id)) id = deriveImportId(id);
    usedIds.add(role + id);
    return { ...item, id };
  }

  function matchTarget({ name }: ExportHeading): ColumnMatch {
    const statedKind = TARGET_KINDS.find((kind) => name.toLowerCase().endsWith(` (${kind})`));
    const hasActedColumn = parsedHeadings.some(
      (other) => other?.role === 'acted' && other.name === name,
    );
    const newTarget = buildNewTarget(
      statedKind ? name.slice(0, name.lastIndexOf(' (')) : name,
      hasActedColumn ? 'behaviour' : /\burges?\b/i.test(name) ? 'urge' : 'feeling',
    );
    const { label } = newTarget;
    const target = findKnownItem(knownItems.targets, label, getKey) ?? newTarget;
    const kind = statedKind ?? target.kind;
    return { role: 'target', target: assignUniqueId('target', { ...target, label, kind }) };
  }

  function matchSkill(heading: ExportHeading): ColumnMatch {
    const name = heading.name.replace(/ \(archived\)$/i, '');
    const skill = findKnownItem(knownItems.skills, name, getKey) ?? buildNewSkill(name);
    return { role: 'skill', skill: assignUniqueId('skill', skill) };
  }

  function matchActivity({ name, suffix }: ExportHeading): ColumnMatch {
    const unit: SourceUnit = suffix === 'minutes' || suffix === 'hours' ? suffix : 'toggle';
    const candidates = knownItems.activities.filter(({ item }) => acceptsSourceUnit(item, unit));
    const activity = buildNewActivity(name, unit);
    const id = findKnownItem(candidates, name, getKey)?.id ?? activity.id;
    return { role: 'activity', activity: assignUniqueId('activity', { ...activity, id }), unit };
  }

  const itemMatches = parsedHeadings.map((heading) => {
    if (heading?.role === 'target') return matchTarget(heading);
    if (heading?.role === 'skill') return matchSkill(heading);
    return heading?.role === 'activity' ? matchActivity(heading) : undefined;
  });

  // "Acted" and "Count" belong to the nearest earlier target of their name, or else to a later one.
  return parsedHeadings.map((heading, index) => {
    if (heading?.role !== 'acted' && heading?.role !== 'count') return itemMatches[index];
    const targetIndexes = parsedHeadings.flatMap((other, otherIndex) =>
      other?.role === 'target' && other.name === heading.name ? [otherIndex] : [],
    );
    const targetIndex = targetIndexes.filter((otherIndex) => otherIndex < index).pop();
    const match = itemMatches[targetIndex ?? targetIndexes[0] ?? -1];
    return match?.role === 'target' ? { role: heading.role, target: match.target } : undefined;
  });
}
