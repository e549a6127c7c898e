import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Touchable } from '@/components/ui';
import { useAppSelector } from '@/store';
import { spacing } from '@/theme';
import { CheckInSummarySheet } from './CheckInSummarySheet';
import { selectCheckedInSkills } from './selectors';

export function VoiceCheckInBadge({ date }: { date: string }): ReactElement | null {
  const { t } = useTranslation('voice');
  const [isSummaryOpen, setIsSummaryOpen] = useState(false);
  const hasCheckIns = useAppSelector((state) => selectCheckedInSkills(state, date).length > 0);
  if (!hasCheckIns) return null;

  return (
    <>
      <Touchable
        aria-label={t('badge')}
        accessibilityHint={t('badgeHint')}
        hitSlop={spacing.md}
        onPress={() => setIsSummaryOpen(true)}
      >
        <Badge icon="mic" label={t('badge')} />
      </Touchable>
      {isSummaryOpen && <CheckInSummarySheet date={date} onClose={() => setIsSummaryOpen(false)} />}
    </>
  );
}
