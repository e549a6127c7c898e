import { AGENDA_RANKS, type AgendaRank } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Separated, Text } from '@/components/ui';
import { TopicRow, useTopics } from '@/features/topics';
import type { Tone } from '@/theme';
import type { WeekReport } from '../buildWeekReport';
import { AgendaCard } from './AgendaCard';
import { AgendaLineRow } from './AgendaLineRow';
import { AgendaRow } from './AgendaRow';
import { describeSuccesses } from './agendaText';
import { BlankDays } from './BlankDays';

const RANK_TONES: Record<AgendaRank, Tone> = {
  lifeThreatening: 'accent',
  therapyInterfering: 'info',
  qualityOfLife: 'emotion',
};

interface WeekAgendaProps {
  report: WeekReport;
  /** Topics are for the next session, so an earlier week has none. */
  showsTopics: boolean;
  onShowGrid: () => void;
}

export function WeekAgenda({ report, showsTopics, onShowGrid }: WeekAgendaProps): ReactElement {
  const { t } = useTranslation('agenda');
  const topics = useTopics();
  const { agenda, table } = report;
  const successes = describeSuccesses(agenda.successes);

  function renderRank(rank: AgendaRank, rankIndex: number): ReactElement {
    const rankTopics = rank === 'qualityOfLife' && showsTopics ? topics : [];
    return (
      <AgendaCard
        key={rank}
        title={t(`ranks.${rank}`)}
        rankNumber={rankIndex + 1}
        tone={RANK_TONES[rank]}
      >
        {agenda[rank].length + rankTopics.length === 0 && (
          <Text variant="caption" tone="secondary">
            {t('nothingListed')}
          </Text>
        )}
        <Separated>
          {agenda[rank].map((line, lineIndex) => (
            <AgendaLineRow key={lineIndex} line={line} dates={table.dates} />
          ))}
          {rankTopics.map((topic) => (
            <TopicRow key={topic.id} topic={topic} />
          ))}
        </Separated>
      </AgendaCard>
    );
  }

  return (
    <>
      <BlankDays dates={agenda.blankDates} />
      {AGENDA_RANKS.map(renderRank)}
      {successes && (
        <AgendaCard title={t('successes.title')} tone="success">
          <AgendaRow text={successes} onPress={onShowGrid} />
        </AgendaCard>
      )}
    </>
  );
}
