import type { Activity, CardSkill, Target } from '../card/schemas';
import type { CardTable } from './cardTable';

export interface CardConfiguration {
  targets: readonly Pick<
    Target,
    'id' | 'order' | 'label' | 'isSafetyRelated' | 'isTherapyInterfering'
  >[];
  cardSkills: readonly Pick<CardSkill, 'id' | 'order'>[];
  activities: readonly Pick<Activity, 'id' | 'order'>[];
}

function sortByConfiguredOrder<Series>(
  series: readonly Series[],
  rows: readonly { id: string; order: number }[],
  getItemId: (item: Series) => string,
): Series[] {
  const orders = new Map(rows.map(({ id, order }) => [id, order]));
  const getOrder = (item: Series): number => orders.get(getItemId(item)) ?? Number.MAX_SAFE_INTEGER;
  return [...series].sort((left, right) => getOrder(left) - getOrder(right));
}

/**
 * Orders each section as the card does, except that safety-related targets come first, as a therapist
 * reads them. A target's current rank overrides the recorded one, unless it was renamed since.
 */
export function sortCardTable(table: CardTable, configuration: CardConfiguration): CardTable {
  const targetsById = new Map(configuration.targets.map((target) => [target.id, target]));
  const targets = table.targets.map((target) => {
    const current = targetsById.get(target.targetId);
    const { isSafetyRelated, isTherapyInterfering } =
      current?.label === target.label ? current : target;
    return { ...target, isSafetyRelated, isTherapyInterfering };
  });
  return {
    ...table,
    targets: sortByConfiguredOrder(targets, configuration.targets, (item) => item.targetId).sort(
      (left, right) => Number(right.isSafetyRelated) - Number(left.isSafetyRelated),
    ),
    skills: sortByConfiguredOrder(table.skills, configuration.cardSkills, (item) => item.skillId),
    activities: sortByConfiguredOrder(
      table.activities,
      configuration.activities,
      (item) => item.activityId,
    ),
  };
}
