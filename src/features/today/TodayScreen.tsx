import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '@/components/layout';
import { Button, HStack, IconButton, Text } from '@/components/ui';
import { NextHomeworkRow } from '@/features/homework';
import { useVoiceCheckInPolling } from '@/features/voice';
import { AgendaLink } from '@/features/week';
import { useAppNavigation, useEveningDate, useRefresh, useToday } from '@/hooks';
import { formatDate, i18n } from '@/i18n';
import { useAccount } from '@/store';
import { spacing } from '@/theme';
import { CalendarSheet } from './CalendarSheet';
import { CardEditor } from './CardEditor';
import { CardOverline } from './CardOverline';
import { InvalidFieldsProvider } from './fields/InvalidFields';
import { HelpBar } from './help/HelpBar';
import { OtherDayOffer } from './OtherDayOffer';
import { useNoteDraftRecovery } from './useNoteDraftRecovery';
import { useSelectedDate } from './useSelectedDate';
import { WeekStrip } from './WeekStrip';

/** `CardEditor` refreshes the card itself. */
const COLLECTIONS = ['homeworkItems'] as const;

/** A diary reminder's tap passes the current time, which replaces any date that was being browsed. */
export type TodayTabParams = { reminderTappedAt: number } | undefined;

/** "Today" is ambiguous between midnight and the end of the evening, so both days get their weekday. */
function getCardTitle(date: string, today: string, eveningDate: string): string {
  if (date < eveningDate) return i18n.t('today:title.date', { date: formatDate(date, 'monthDay') });
  if (eveningDate === today) return i18n.t('today:title.today');
  return i18n.t('today:title.weekday', { day: formatDate(date, 'weekday') });
}

export function TodayScreen({ route }: { route: { params?: TodayTabParams } }): ReactElement {
  const { t } = useTranslation(['today', 'rightNow']);
  const navigation = useAppNavigation();
  const account = useAccount();
  const today = useToday();
  const eveningDate = useEveningDate();
  const { selectedDate, selectDate } = useSelectedDate(route.params?.reminderTappedAt);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  useNoteDraftRecovery();
  useRefresh(COLLECTIONS);
  useVoiceCheckInPolling();

  return (
    <InvalidFieldsProvider>
      <TabScreen
        contentKey={selectedDate}
        title={getCardTitle(selectedDate, today, eveningDate)}
        overline={<CardOverline date={selectedDate} onPressDate={() => setIsCalendarOpen(true)} />}
        action={
          <IconButton
            icon="grid-outline"
            label={t('weekGrid')}
            onPress={() => navigation.navigate('WeekGrid', { date: selectedDate })}
          />
        }
        banner={<HelpBar date={selectedDate} />}
        onRefresh={() => account.syncNow()}
      >
        <WeekStrip selectedDate={selectedDate} today={today} onSelect={selectDate} />
        <HStack gap="sm" wrap>
          <Button
            isCompact
            icon="compass-outline"
            label={t('rightNow:name')}
            style={{ gap: spacing.xs, paddingHorizontal: spacing.md }}
            onPress={() => navigation.navigate('RightNow')}
          />
          <NextHomeworkRow
            fallback={
              <Text variant="caption" tone="secondary" maxScale={1.4} style={{ flex: 1 }}>
                {t('rightNowHint')}
              </Text>
            }
          />
        </HStack>
        <OtherDayOffer selectedDate={selectedDate} onSelect={selectDate} />
        <AgendaLink />
        <CardEditor date={selectedDate} onOpenDate={selectDate} />
        {isCalendarOpen && (
          <CalendarSheet
            selectedDate={selectedDate}
            today={today}
            onSelect={selectDate}
            onClose={() => setIsCalendarOpen(false)}
          />
        )}
      </TabScreen>
    </InvalidFieldsProvider>
  );
}
