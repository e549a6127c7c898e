import type { ActivityItem, SkillItem, TargetItem } from '../card/edits';
import type { TargetKind } from '../card/schemas';
import { createSeededRandom } from '../random';
import { MAX_LABEL_LENGTH } from '../rows/fields';
import type { SkillModule } from '../skills/schemas';
import { normalizeText } from '../text';

/** The unit in which a file gives an activity's values. */
export type SourceUnit = 'toggle' | 'minutes' | 'hours';

/** Returns an id that depends only on `text`, so that a second import finds the rows of the first. */
export function deriveImportId(text: string): string {
  const hashes = [text, `${text.length}:${text}`].map((seed) =>
    (createSeededRandom(seed)() * 2 ** 32).toString(36),
  );
  return `import-${hashes.join('')}`;
}

export function capitalizeName(name: string): string {
  return name.charAt(0).toUpperCase() + name.slice(1);
}

function buildIdAndLabel(name: string): { id: string; label: string } {
  // A cut can fall inside a surrogate pair.
  const label = name
    .slice(0, MAX_LABEL_LENGTH)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
  return { id: deriveImportId(normalizeText(name)), label };
}

export function buildNewTarget(name: string, kind: TargetKind): TargetItem {
  return { ...buildIdAndLabel(name), kind, isSafetyRelated: false, isTherapyInterfering: false };
}

export function buildNewSkill(name: string, module: SkillModule = 'mindfulness'): SkillItem {
  const { id, label } = buildIdAndLabel(name);
  return { id, name: label, module };
}

export function buildNewActivity(name: string, unit: SourceUnit): ActivityItem {
  return {
    ...buildIdAndLabel(name),
    unit: unit === 'toggle' ? 'toggle' : 'minutes',
    displayUnit: unit === 'hours' ? 'hours' : null,
  };
}

/** True if values in `unit` can be answers to `activity`. */
export function acceptsSourceUnit(activity: ActivityItem, unit: SourceUnit): boolean {
  return (activity.unit === 'toggle') === (unit === 'toggle');
}
