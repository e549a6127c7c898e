import type { ActivityItem, SkillItem, TargetItem } from '../card/edits';
import { pickActivityDetails, pickTargetDetails } from '../card/schemas';
import { createBlankValues, type CardTable } from './cardTable';

export interface ActiveItems {
  targets: readonly TargetItem[];
  skills: readonly SkillItem[];
  activities: readonly ActivityItem[];
}

/** Gives each of `items` that has no answer in `table` an unanswered series. */
export function addBlankSeries(table: CardTable, items: ActiveItems): CardTable {
  const blanks = createBlankValues<never>(table.dates.length);
  const targets = items.targets
    .filter(({ id }) => !table.targets.some(({ targetId }) => targetId === id))
    .map((target) => ({
      ...pickTargetDetails(target),
      targetId: target.id,
      ratings: blanks,
      acted: blanks,
      counts: blanks,
    }));
  const skills = items.skills
    .filter(({ id }) => !table.skills.some(({ skillId }) => skillId === id))
    .map(({ id, name, module }) => ({ skillId: id, label: name, module, ratings: blanks }));
  const activities = items.activities
    .filter(({ id }) => !table.activities.some(({ activityId }) => activityId === id))
    .map((activity) => ({
      ...pickActivityDetails(activity),
      activityId: activity.id,
      values: blanks,
    }));
  return {
    ...table,
    targets: [...table.targets, ...targets],
    skills: [...table.skills, ...skills],
    activities: [...table.activities, ...activities],
  };
}
