import { MAX_AFFIRMATIONS_PER_DAY } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { Icon, ListRow, RowGroup } from '@/components/ui';
import { PermissionNotice, useAffirmationScheduleSummary } from '@/features/reminders';
import { usePaidFeature, useRefresh, type ScreenProps } from '@/hooks';
import { useRows } from '@/store';
import { AFFIRMATIONS } from '@content/affirmations';
import { AffirmationPanel } from './AffirmationPanel';
import { ScheduleSheet } from './ScheduleSheet';
import { ThemeBrowser } from './ThemeBrowser';
import { useDailyAffirmation } from './useDailyAffirmation';

const COLLECTIONS = ['affirmationSchedules'] as const;

export function AffirmationsScreen({ route }: ScreenProps<'Affirmations'>): ReactElement {
  const { t } = useTranslation('affirmations');
  const dailyAffirmation = useDailyAffirmation();
  const tappedAffirmation = AFFIRMATIONS.find(({ id }) => id === route.params?.affirmationId);
  const [schedule] = useRows('affirmationSchedules');
  const summary = useAffirmationScheduleSummary();
  const { isUnlocked, runIfUnlocked } = usePaidFeature('affirmationReminders');
  const [isEditing, setIsEditing] = useState(false);
  // After a subscription ends, the daily count can stay or fall, but not rise.
  const maxPerDay = isUnlocked ? MAX_AFFIRMATIONS_PER_DAY : (schedule?.perDay ?? 0);
  const isLocked = maxPerDay === 0;
  const openEditor = (): void => setIsEditing(true);
  useRefresh(COLLECTIONS);

  return (
    <StackScreen title={t('title')}>
      {tappedAffirmation && tappedAffirmation !== dailyAffirmation && (
        <AffirmationPanel overline={t('tapped')} text={tappedAffirmation.text} palette="sky" />
      )}
      <AffirmationPanel isProminent overline={t('today')} text={dailyAffirmation.text} />
      {summary !== null && <PermissionNotice hasSchedule />}
      <RowGroup>
        <ListRow
          icon="notifications-outline"
          title={t('schedule.name')}
          subtitle={summary ?? (isLocked ? t('schedule.locked') : t('schedule.off'))}
          trailing={
            isLocked ? <Icon name="lock-closed-outline" tone="secondary" size={18} /> : undefined
          }
          onPress={isLocked ? () => runIfUnlocked(openEditor) : openEditor}
        />
      </RowGroup>
      <ThemeBrowser />
      {isEditing && <ScheduleSheet maxPerDay={maxPerDay} onClose={() => setIsEditing(false)} />}
    </StackScreen>
  );
}
