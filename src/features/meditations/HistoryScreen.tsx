import {
  ALL_DATES,
  DEFAULT_MEDITATION_THEME,
  getRangeEndingOn,
  listMeditationSessions,
  summarizeMeditationSessions,
  TIMER_MEDITATION_ID,
  type Meditation,
  type MeditationSession,
} from '@midpath/core';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenTitle, StackScreen, useListPadding } from '@/components/layout';
import { LoadState } from '@/components/states';
import { Card, EmptyState, HStack, ListCell, SectionHeader, Text, VStack } from '@/components/ui';
import { useAppNavigation, useRefresh, useToday } from '@/hooks';
import { formatDateWithContext } from '@/i18n';
import { useRow, useRowsInRange } from '@/store';
import { spacing } from '@/theme';
import { formatListenedTime } from './formatDuration';
import { MeditationCard } from './MeditationCard';
import { useMiniPlayerFooter } from './player/MiniPlayer';
import { useCatalogue, useMeditationStores, useOpenMeditation } from './state/hooks';
import { buildTimer } from './timer/buildTimer';

const COLLECTIONS = ['meditationSessions'] as const;
const SUMMARY_DAY_COUNT = 30;
const SUMMARY_FIELDS = ['sessionCount', 'minuteCount', 'dayCount'] as const;

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation('meditations');
  const navigation = useAppNavigation();
  const listPadding = useListPadding();
  const footer = useMiniPlayerFooter();
  const { meditations } = useCatalogue();
  const { rows, ...load } = useRowsInRange(COLLECTIONS, ALL_DATES);
  const sessions = useMemo(() => listMeditationSessions(rows.meditationSessions), [rows]);
  const meditationsById = useMemo(
    () => new Map(meditations.map((meditation) => [meditation.id, meditation])),
    [meditations],
  );
  const { player } = useMeditationStores();
  useEffect(() => player.commitProgress(), [player]);
  useRefresh(COLLECTIONS);

  return (
    <StackScreen isScrollable={false} footer={footer}>
      <FlashList
        data={sessions}
        keyExtractor={(session) => session.id}
        renderItem={({ item }) => (
          <SessionCard session={item} meditation={meditationsById.get(item.meditationId)} />
        )}
        CellRendererComponent={ListCell}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={listPadding}
        ListHeaderComponent={
          <VStack gap="md" style={{ paddingBottom: spacing.md }}>
            <ScreenTitle overline={t('row.title')} title={t('history.title')} />
            {load.status === 'ready' && sessions.length > 0 && <SummaryCard sessions={sessions} />}
            {sessions.length > 0 && <SectionHeader title={t('history.sessions')} />}
          </VStack>
        }
        ListFooterComponent={
          <LoadState load={load} skeletonHeights={[76, 76]}>
            {sessions.length === 0 && (
              <EmptyState
                icon="time-outline"
                palette="sky"
                title={t('history.emptyTitle')}
                message={t('history.emptyMessage')}
                action={{
                  label: t('library.browse'),
                  onPress: () => navigation.popTo('Meditations'),
                }}
              />
            )}
          </LoadState>
        }
      />
    </StackScreen>
  );
}

function SummaryCard({ sessions }: { sessions: MeditationSession[] }): ReactElement {
  const { t } = useTranslation('meditations');
  const summary = summarizeMeditationSessions(
    sessions,
    getRangeEndingOn(useToday(), SUMMARY_DAY_COUNT),
  );
  return (
    <Card title={t('history.summaryTitle', { dayCount: SUMMARY_DAY_COUNT })}>
      <HStack gap="lg" wrap>
        {SUMMARY_FIELDS.map((field) => {
          const unit = t(`history.${field}`, { count: summary[field] });
          return (
            <VStack
              key={field}
              accessible
              aria-label={`${summary[field]} ${unit}`}
              style={{ flexGrow: 1 }}
            >
              <Text variant="figure">{summary[field]}</Text>
              <Text variant="caption" tone="secondary">
                {unit}
              </Text>
            </VStack>
          );
        })}
      </HStack>
    </Card>
  );
}

/** `meditation` is undefined once it has left the catalogue. */
function SessionCard({
  session,
  meditation,
}: {
  session: MeditationSession;
  meditation: Meditation | undefined;
}): ReactElement {
  const { t } = useTranslation('meditations');
  const openMeditation = useOpenMeditation();
  const { meditationId, durationSec } = session;
  const isHidden = useRow('hiddenMeditations', meditationId)?.deletedAt === null;
  const playable = meditationId === TIMER_MEDITATION_ID ? buildTimer(durationSec) : meditation;
  return (
    <MeditationCard
      theme={meditation?.theme ?? DEFAULT_MEDITATION_THEME}
      title={session.title}
      subtitle={`${formatDateWithContext(session.date, useToday())} · ${formatListenedTime(session)}`}
      status={session.completed ? { text: t('history.completed'), tone: 'success' } : undefined}
      onPress={playable && !isHidden ? () => openMeditation(playable) : undefined}
    />
  );
}
