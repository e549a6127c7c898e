import { diff3Merge } from 'node-diff3';

/** Two concurrent versions of a value, in edit order, and the version that they share. */
export interface Versions<Value> {
  base: Value;
  earlier: Value;
  later: Value;
}

/** The diff is quadratic in repeated items, so longer sequences are treated as one conflict. */
const MAX_DIFF_ITEM_COUNT = 1000;

export function mapVersions<Value, Result>(
  { base, earlier, later }: Versions<Value>,
  convertValue: (value: Value) => Result,
): Versions<Result> {
  return { base: convertValue(base), earlier: convertValue(earlier), later: convertValue(later) };
}

function isSubsequence(items: string[], sequence: string[]): boolean {
  let matchCount = 0;
  for (const item of sequence) if (item === items[matchCount]) matchCount += 1;
  return matchCount === items.length;
}

/** Keeps what either side added, and an item of `base` unless one side removed it. */
function resolveConflict(versions: Versions<string[]>, separator: string[]): string[] {
  const { base, earlier, later } = versions;
  // Adjacent changes also conflict. The side that left the first item alone made the second of them.
  const [first, second] =
    base.length > 0 && earlier[0] === base[0] ? [later, earlier] : [earlier, later];
  const [baseItems, firstItems, secondItems] = [new Set(base), new Set(first), new Set(second)];
  const head = first.filter((item) => !baseItems.has(item) || secondItems.has(item));
  const keptItems = second.filter(
    (item) => item === '' || !baseItems.has(item) || firstItems.has(item),
  );
  // Putting `head` first would reorder the items that both sides have.
  if (isSubsequence(head, keptItems)) return keptItems;

  const tail = keptItems.filter((item) => item === '' || !firstItems.has(item));
  const areDisjoint = head.length === first.length && tail.length === second.length;
  const needsSeparator = areDisjoint && Boolean(head[head.length - 1] && tail[0]);
  return [...head, ...(needsSeparator ? separator : []), ...tail];
}

function occursOnce(items: string[], item: string): boolean {
  return items.includes(item) && items.indexOf(item) === items.lastIndexOf(item);
}

/** To diff3 a move is a removal and an insertion, so an item that both sides moved arrives twice. */
function removeRepeatedMoves(
  items: string[],
  { base, earlier, later }: Versions<string[]>,
): string[] {
  const isMovedItem = (item: string): boolean =>
    item !== '' && [base, earlier, later].every((version) => occursOnce(version, item));
  return items.filter((item, index) => items.indexOf(item) === index || !isMovedItem(item));
}

/** Merges lines, blocks or ids three ways. Where both sides changed the same part, `separator` divides them. */
export function mergeSequences(versions: Versions<string[]>, separator: string[] = []): string[] {
  const { base, earlier, later } = versions;
  if (Math.max(earlier.length, later.length) > MAX_DIFF_ITEM_COUNT)
    return resolveConflict(versions, separator);
  const items = diff3Merge(earlier, base, later).flatMap(({ ok = [], conflict }) =>
    conflict
      ? resolveConflict({ base: conflict.o, earlier: conflict.a, later: conflict.b }, separator)
      : ok,
  );
  return removeRepeatedMoves(items, versions);
}

function splitAtLineBreaks(text: string): string[] {
  return text === '' ? [] : text.split('\n');
}

export function mergeParagraphs(versions: Versions<string>): string {
  return mergeSequences(mapVersions(versions, splitAtLineBreaks), [''])
    .join('\n')
    .replace(/^\n+/, '');
}
