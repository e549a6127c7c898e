import {
  buildActivityMatch,
  getMatchItem,
  listItemMatches,
  SKILL_MODULES,
  TARGET_KINDS,
  type ColumnMatch,
  type KnownItems,
  type MatchedColumn,
} from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipField } from './ChipField';

export interface ItemFieldsProps extends MatchedColumn {
  knownItems: KnownItems;
  matchedColumns: readonly MatchedColumn[];
  onChange: (match: ColumnMatch) => void;
}

const SOURCE_UNITS = ['toggle', 'minutes', 'hours'] as const;

/** Chooses the target, skill or activity of a column, and describes one that is new. */
export function ItemFields({
  column,
  match,
  knownItems,
  matchedColumns,
  onChange,
}: ItemFieldsProps): ReactElement | null {
  const { t } = useTranslation(['dataImport', 'common']);
  const item = getMatchItem(match);
  if (!item) return null;
  const isNewItem = !knownItems[item.section].some((knownItem) => knownItem.item.id === item.id);
  const options = listItemMatches({ column, match }, matchedColumns, knownItems);

  return (
    <>
      {match.role === 'activity' && (
        <ChipField
          label={t('columns.unitLabel')}
          options={SOURCE_UNITS.map((unit) => ({ value: unit, label: t(`columns.units.${unit}`) }))}
          value={match.unit}
          onChange={(unit) => onChange(buildActivityMatch(column, unit, knownItems))}
        />
      )}
      {isNewItem && 'target' in match && (
        <ChipField
          label={t('columns.kindLabel', { label: item.label })}
          options={TARGET_KINDS.map((kind) => ({
            value: kind,
            label: t(`common:targetKinds.${kind}`),
          }))}
          value={match.target.kind}
          onChange={(kind) => onChange({ ...match, target: { ...match.target, kind } })}
        />
      )}
      {isNewItem && match.role === 'skill' && (
        <ChipField
          label={t('columns.moduleLabel', { label: item.label })}
          options={SKILL_MODULES.map((name) => ({
            value: name,
            label: t(`common:modules.${name}`),
          }))}
          value={match.skill.module}
          onChange={(module) => onChange({ ...match, skill: { ...match.skill, module } })}
        />
      )}
      <ChipField
        label={t(`columns.itemLabels.${item.section}`)}
        options={Array.from(options, ([label, value]) => ({ label, value }))}
        value={match}
        onChange={onChange}
      />
    </>
  );
}
