import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, MoodScale } from '@/components/ui';
import { useSaveAnswer } from '@/hooks';
import { getMoodLabel } from '@/i18n';
import { selectRow, useAppSelector } from '@/store';

export function MoodSection({ date }: { date: string }): ReactElement {
  const { t } = useTranslation(['today', 'common']);
  const mood = useAppSelector((state) => selectRow(state, 'diaryEntries', date)?.mood ?? null);
  const saveAnswer = useSaveAnswer(date);
  return (
    <Card
      title={t('common:mood')}
      accessory={
        mood === null ? t('moodPrompt') : t('moodValue', { mood, label: getMoodLabel(mood) })
      }
    >
      <MoodScale value={mood} onChange={(value) => saveAnswer({ type: 'mood', mood: value })} />
    </Card>
  );
}
