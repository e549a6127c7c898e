import {
  addBlankSeries,
  buildCardTable,
  isLiveRow,
  matchesBuiltInItem,
  sortCardTable,
  type ActiveItems,
  type CardTable,
  type DiaryCard,
  type Row,
  type SkillSeries,
  type TargetSeries,
} from '@midpath/core';
import { i18n } from '@/i18n';
import { listUndatedRows, type AccountState } from '@/sync';
import { BUILT_IN_TARGETS } from '@content/cardItems';

export const CONFIGURATION_COLLECTIONS = ['targets', 'cardSkills', 'skills', 'activities'] as const;

export type ConfigurationRows = {
  [Name in (typeof CONFIGURATION_COLLECTIONS)[number]]: Row<Name>[];
};

export function selectConfigurationRows({ account }: { account: AccountState }): ConfigurationRows {
  const entries = CONFIGURATION_COLLECTIONS.map((collection) => [
    collection,
    listUndatedRows(account, collection).filter(isLiveRow),
  ]);
  return Object.fromEntries(entries) as ConfigurationRows;
}

/** A user's own "Suicidal thoughts" or "Urge to quit therapy" ranks at least as high as the built-in target. */
function applyBuiltInRank(series: TargetSeries): TargetSeries {
  const { targetId: id, label } = series;
  if (BUILT_IN_TARGETS.some((target) => target.id === id)) return series;
  const builtInTarget = BUILT_IN_TARGETS.filter(
    (target) => target.isSafetyRelated || target.isTherapyInterfering,
  ).find((target) => matchesBuiltInItem({ id, label }, target));
  if (!builtInTarget) return series;
  return {
    ...series,
    isSafetyRelated: series.isSafetyRelated || builtInTarget.isSafetyRelated,
    isTherapyInterfering: series.isTherapyInterfering || builtInTarget.isTherapyInterfering,
  };
}

function labelChangedKind(series: TargetSeries, allSeries: TargetSeries[]): TargetSeries {
  const { label, kind } = series;
  if (!allSeries.some((other) => other.label === label && other.kind !== kind)) return series;
  return { ...series, label: `${label} (${i18n.t(`targetKinds.${kind}`).toLowerCase()})` };
}

function labelArchivedSkill(series: SkillSeries, customSkills: Row<'skills'>[]): SkillSeries {
  const isArchived = customSkills.some(({ id, archived }) => archived && id === series.skillId);
  return isArchived
    ? { ...series, label: i18n.t('archivedLabel', { label: series.label }) }
    : series;
}

/** Returns the table that screens and files show, in the card's order. `activeItems` get a series even if blank. */
export function buildDisplayTable(
  cards: readonly DiaryCard[],
  dates: string[],
  configuration: ConfigurationRows,
  activeItems: ActiveItems = { targets: [], skills: [], activities: [] },
): CardTable {
  const table = sortCardTable(
    addBlankSeries(buildCardTable(cards, dates), activeItems),
    configuration,
  );
  return {
    ...table,
    targets: table.targets.map((series) =>
      labelChangedKind(applyBuiltInRank(series), table.targets),
    ),
    skills: table.skills.map((series) => labelArchivedSkill(series, configuration.skills)),
  };
}
