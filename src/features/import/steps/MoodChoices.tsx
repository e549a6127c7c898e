import { MAX_MOOD, type DaylioChoices, type DaylioName } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice, RatingRow, VStack } from '@/components/ui';
import { getMoodLabel } from '@/i18n';
import { usePagedItems } from '../usePagedItems';

interface MoodChoicesProps {
  names: readonly DaylioName[];
  moodsByKey: DaylioChoices['moodsByKey'];
  onChange: (moodsByKey: DaylioChoices['moodsByKey']) => void;
}

const PAGE_SIZE = 40;

export function MoodChoices({ names, moodsByKey, onChange }: MoodChoicesProps): ReactElement {
  const { t } = useTranslation('dataImport');
  const { visibleItems, moreButton } = usePagedItems(names, PAGE_SIZE);
  const unratedCount = names.filter(({ key }) => (moodsByKey.get(key) ?? null) === null).length;
  return (
    <>
      <Card
        title={t('moods.heading')}
        accessory={t('moods.scale', { lowest: getMoodLabel(0), highest: getMoodLabel(MAX_MOOD) })}
      >
        <VStack gap="xs">
          {visibleItems.map(({ key, label }) => (
            <RatingRow
              key={key}
              label={label}
              tone="info"
              maxRating={MAX_MOOD}
              value={moodsByKey.get(key) ?? null}
              getRatingLabel={(mood) =>
                t('moods.option', { name: label, mood, label: getMoodLabel(mood) })
              }
              onChange={(mood) => onChange(new Map(moodsByKey).set(key, mood))}
            />
          ))}
        </VStack>
        {moreButton}
      </Card>
      {unratedCount > 0 && <Notice message={t('moods.unrated', { count: unratedCount })} />}
      <Notice isStatic tone="neutral" icon="layers-outline" message={t('moods.combination')} />
    </>
  );
}
