import type { DaylioName } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Chip, HStack, TextButton } from '@/components/ui';
import { getCountValues } from '../getCountValues';
import { usePagedItems } from '../usePagedItems';

interface ActivityChoicesProps {
  names: readonly DaylioName[];
  excludedKeys: ReadonlySet<string>;
  onChange: (excludedKeys: ReadonlySet<string>) => void;
}

const PAGE_SIZE = 120;

export function ActivityChoices({
  names,
  excludedKeys,
  onChange,
}: ActivityChoicesProps): ReactElement {
  const { t } = useTranslation('dataImport');
  const { visibleItems, moreButton } = usePagedItems(names, PAGE_SIZE);
  const chosenCount = names.filter(({ key }) => !excludedKeys.has(key)).length;
  const areAllChosen = chosenCount === names.length;

  function toggleActivity(key: string): void {
    const nextKeys = new Set(excludedKeys);
    if (!nextKeys.delete(key)) nextKeys.add(key);
    onChange(nextKeys);
  }

  return (
    <Card
      title={t('activities.chosen', { chosenCount, totalCount: names.length })}
      accessory={
        <TextButton
          label={t(areAllChosen ? 'activities.chooseNone' : 'activities.chooseAll')}
          onPress={() => onChange(new Set(areAllChosen ? names.map(({ key }) => key) : []))}
        />
      }
    >
      <HStack wrap gap="sm">
        {visibleItems.map(({ key, label, entryCount }) => (
          <Chip
            key={key}
            role="checkbox"
            tone="info"
            label={label}
            aria-label={t('activities.option', { label, ...getCountValues(entryCount) })}
            icon={excludedKeys.has(key) ? 'add' : 'checkmark'}
            isSelected={!excludedKeys.has(key)}
            onPress={() => toggleActivity(key)}
          />
        ))}
      </HStack>
      {moreButton}
    </Card>
  );
}
