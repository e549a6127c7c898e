import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '@/components/layout';
import { HStack, Icon, IconButton, Text, Touchable } from '@/components/ui';
import { useVoiceCheckInPolling } from '@/features/voice';
import { useAppNavigation } from '@/hooks';
import { formatDate, formatDateWithContext } from '@/i18n';
import { useAccount } from '@/store';
import { spacing } from '@/theme';
import { CalendarSheet } from './CalendarSheet';
import { CardEditor } from './CardEditor';
import { SaveStatus } from './SaveStatus';
import { useNoteDraftRecovery } from './useNoteDraftRecovery';
import { useSelectedDate } from './useSelectedDate';
import { WeekStrip } from './WeekStrip';
import { YesterdayOffer } from './YesterdayOffer';

/** Extends the date's target over the title below it, without moving the title. */
const DATE_BUTTON_STYLE = { paddingBottom: spacing.xxl, marginBottom: -spacing.xxl };

export function TodayScreen(): ReactElement {
  const { t } = useTranslation('today');
  const navigation = useAppNavigation();
  const account = useAccount();
  const { today, selectedDate, selectDate } = useSelectedDate();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const isToday = selectedDate === today;
  useNoteDraftRecovery();
  useVoiceCheckInPolling();

  return (
    <TabScreen
      title={
        isToday ? t('title.today') : t('title.date', { date: formatDate(selectedDate, 'monthDay') })
      }
      overline={
        <HStack gap="xs" wrap style={{ zIndex: 1, rowGap: 0 }}>
          <Touchable
            aria-label={t('chooseDate', { date: formatDate(selectedDate, 'long') })}
            style={DATE_BUTTON_STYLE}
            onPress={() => setIsCalendarOpen(true)}
          >
            <HStack gap="xs">
              <Text variant="overline" tone="secondary">
                {formatDateWithContext(selectedDate, today)}
              </Text>
              <Icon name="caret-down" tone="secondary" size={11} />
            </HStack>
          </Touchable>
          <SaveStatus date={selectedDate} />
        </HStack>
      }
      action={
        <IconButton
          icon="grid-outline"
          label={t('weekGrid')}
          onPress={() => navigation.navigate('WeekGrid', { date: selectedDate })}
        />
      }
      onRefresh={() => account.syncNow()}
    >
      <WeekStrip selectedDate={selectedDate} today={today} onSelect={selectDate} />
      {isToday && <YesterdayOffer today={today} onSelect={selectDate} />}
      <CardEditor key={selectedDate} date={selectedDate} />
      {isCalendarOpen && (
        <CalendarSheet
          selectedDate={selectedDate}
          today={today}
          onSelect={selectDate}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </TabScreen>
  );
}
