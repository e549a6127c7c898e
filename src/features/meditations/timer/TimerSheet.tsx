import { MAX_TIMER_MINUTES } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, HStack, IconButton, Sheet, Text, VStack } from '@/components/ui';
import { useAnnouncement } from '@/hooks';
import { updatePreferences, useAppDispatch, useAppSelector } from '@/store';
import { sizes, spacing } from '@/theme';
import { formatDuration } from '../formatDuration';
import { useOpenMeditation } from '../state/hooks';
import { buildTimer } from './buildTimer';

const PRESET_MINUTE_COUNTS = [3, 5, 10, 15, 20, 30, 45, 60];
/** Four to a row. */
const PRESET_STYLE = { flexGrow: 1, minWidth: '22%' } as const;

export function TimerSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('meditations');
  const dispatch = useAppDispatch();
  const openMeditation = useOpenMeditation();
  const minuteCount = useAppSelector((state) => state.preferences.timerMinuteCount);
  const unit = t('history.minuteCount', { count: minuteCount });
  useAnnouncement(`${minuteCount} ${unit}`);

  function setMinuteCount(timerMinuteCount: number): void {
    dispatch(updatePreferences({ timerMinuteCount }));
  }

  function startTimer(): void {
    onClose();
    void openMeditation(buildTimer(minuteCount * 60));
  }

  return (
    <Sheet
      title={t('timer.title')}
      onClose={onClose}
      footer={<Button icon="play" label={t('timer.start')} onPress={startTimer} />}
    >
      <HStack justify="center" gap="lg" style={{ paddingVertical: spacing.md }}>
        <IconButton
          isRepeatable
          icon="remove"
          tone="neutral"
          label={t('timer.decrease')}
          disabled={minuteCount === 1}
          onPress={() => setMinuteCount(minuteCount - 1)}
        />
        <VStack
          accessible
          aria-label={`${minuteCount} ${unit}`}
          align="center"
          style={{ minWidth: 2 * sizes.button }}
        >
          <Text variant="display">{minuteCount}</Text>
          <Text variant="caption" tone="secondary">
            {unit}
          </Text>
        </VStack>
        <IconButton
          isRepeatable
          icon="add"
          tone="neutral"
          label={t('timer.increase')}
          disabled={minuteCount === MAX_TIMER_MINUTES}
          onPress={() => setMinuteCount(minuteCount + 1)}
        />
      </HStack>
      <HStack role="radiogroup" aria-label={t('lengths.title')} gap="sm" wrap>
        {PRESET_MINUTE_COUNTS.map((presetCount) => (
          <Chip
            key={presetCount}
            role="radio"
            label={formatDuration(presetCount * 60)}
            isSelected={presetCount === minuteCount}
            style={PRESET_STYLE}
            onPress={() => setMinuteCount(presetCount)}
          />
        ))}
      </HStack>
      <Text variant="caption" tone="secondary" align="center">
        {t('timer.hint')}
      </Text>
    </Sheet>
  );
}
