import { matchesBuiltInItem, type BuiltInActivity, type BuiltInTarget } from '../card/builtInItems';
import type { ActivityItem, SkillItem, TargetItem } from '../card/edits';
import { pickActivityDetails, pickTargetDetails } from '../card/schemas';
import { isLiveRow } from '../rows/row';
import { normalizeText } from '../text';
import type { AccountReader } from './content';

/** A target, skill or activity that an imported answer can belong to. */
export interface KnownItem<Item> {
  item: Item;
  /** Its label, then the other names that mean the same item. */
  names: string[];
  /** False for a built-in item that the account has never used. */
  isInAccount: boolean;
}

/** In each list the account's own items come first. */
export interface KnownItems {
  targets: KnownItem<TargetItem>[];
  skills: KnownItem<SkillItem>[];
  activities: KnownItem<ActivityItem>[];
}

export interface BuiltInItems {
  targets: readonly BuiltInTarget[];
  skills: readonly SkillItem[];
  activities: readonly BuiltInActivity[];
}

/** Clinics' abbreviations, by the id of the built-in item. */
const HEADING_ALIASES: Record<string, string[]> = {
  suicide: ['SI', 'Suicidal ideation', 'Suicidality'],
  'self-harm': ['SH', 'NSSI', 'Self-injury'],
  medication: ['Meds', 'Medications', 'Medicine', 'Meds as prescribed'],
  sleep: ['Slept'],
  'non-judgementally': ['Nonjudgmentally'],
  tipp: ['TIP'],
};

function listDistinct<Value>(values: readonly Value[], getKey: (value: Value) => string): Value[] {
  const keys = new Set<string>();
  return values.filter((value) => !keys.has(getKey(value)) && keys.add(getKey(value)));
}

function combineItems<Item extends TargetItem | ActivityItem>(
  ownItems: Item[],
  builtInItems: readonly (Item & (BuiltInTarget | BuiltInActivity))[],
  pickItem: (item: Item) => Item,
): KnownItem<Item>[] {
  const items = listDistinct([...ownItems, ...builtInItems], (item) =>
    JSON.stringify(pickItem(item)),
  );
  return items.map((item) => {
    const builtInItem = builtInItems.find((candidate) => matchesBuiltInItem(item, candidate));
    const aliases = builtInItem
      ? [builtInItem.label, ...builtInItem.aliases, ...(HEADING_ALIASES[builtInItem.id] ?? [])]
      : [];
    return {
      item: pickItem(item),
      names: [item.label, ...aliases],
      isInAccount: ownItems.includes(item),
    };
  });
}

/** Lists the items on the account's card, those in its past answers, and the built-in ones. */
export function listKnownItems(account: AccountReader, builtInItems: BuiltInItems): KnownItems {
  const ownTargets = [
    ...account.listRows('targets').filter(isLiveRow),
    ...listDistinct(
      account.listRows('entryTargets'),
      (row) => row.targetId + row.label + row.kind,
    ).map((row) => ({ ...row, id: row.targetId })),
  ];
  const ownActivities = [
    ...account.listRows('activities').filter(isLiveRow),
    ...listDistinct(
      account.listRows('entryActivities'),
      (row) => row.activityId + row.label + row.unit,
    ).map((row) => ({ ...row, id: row.activityId })),
  ];
  const ownSkills: SkillItem[] = account.listRows('skills').filter(isLiveRow);

  return {
    targets: combineItems<TargetItem>(ownTargets, builtInItems.targets, (target) => ({
      id: target.id,
      ...pickTargetDetails(target),
    })),
    activities: combineItems<ActivityItem>(ownActivities, builtInItems.activities, (activity) => ({
      id: activity.id,
      ...pickActivityDetails(activity),
    })),
    skills: [...ownSkills, ...builtInItems.skills].map(({ id, name, module }, index) => ({
      item: { id, name, module },
      names: [name, ...(HEADING_ALIASES[id] ?? [])],
      isInAccount: index < ownSkills.length,
    })),
  };
}

/** Returns the item called `name`. The account's own wins over a built-in one, then a label over an alias. */
export function findKnownItem<Item>(
  knownItems: readonly KnownItem<Item>[],
  name: string,
  normalizeName: (name: string) => string = normalizeText,
): Item | undefined {
  const key = normalizeName(name);
  if (key === '') return undefined;
  const isMatch = (otherName = ''): boolean => normalizeName(otherName) === key;
  const matches = knownItems.filter(({ names }) => names.some(isMatch));
  const ownMatches = matches.filter(({ isInAccount }) => isInAccount);
  const candidates = ownMatches.length > 0 ? ownMatches : matches;
  return (candidates.find(({ names }) => isMatch(names[0])) ?? candidates[0])?.item;
}
