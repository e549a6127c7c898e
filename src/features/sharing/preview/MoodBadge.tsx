import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui';
import { getMoodLabel } from '@/i18n';

export function MoodBadge({ mood }: { mood: number | null }): ReactElement | null {
  const { t } = useTranslation('sharing');
  if (mood === null) return null;
  return <Badge label={t('preview.mood', { mood, label: getMoodLabel(mood) })} />;
}
