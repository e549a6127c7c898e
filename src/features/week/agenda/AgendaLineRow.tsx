import {
  findChainEntry,
  getRangeOfDates,
  type AgendaLine,
  type AgendaTargetLine,
} from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenChainAnalysis } from '@/features/worksheets';
import { useAppNavigation, useRefresh } from '@/hooks';
import { useRowsInRange } from '@/store';
import { AgendaRow } from './AgendaRow';
import { describeAgendaLine, type AgendaText } from './agendaText';

const JOURNAL_COLLECTIONS = ['journalEntries'] as const;

/** Opens the latest chain analysis of the days acted on, or starts one for the last of them. */
function ActedTargetRow({
  line,
  text,
}: {
  line: AgendaTargetLine;
  text: AgendaText;
}): ReactElement {
  const { t } = useTranslation('agenda');
  const openChainAnalysis = useOpenChainAnalysis();
  useRefresh(JOURNAL_COLLECTIONS);
  const { target, actedDates } = line;
  const range = getRangeOfDates(actedDates);
  const { rows, status } = useRowsInRange(JOURNAL_COLLECTIONS, range);
  const chainDate = actedDates
    .filter((date) => findChainEntry(rows.journalEntries, { date, target }))
    .pop();
  const badge = chainDate
    ? ({ label: t('chainReady'), tone: 'success' } as const)
    : ({ label: t('startChain'), tone: 'info' } as const);
  return (
    <AgendaRow
      text={text}
      badge={status === 'ready' ? badge : undefined}
      onPress={() => openChainAnalysis({ date: chainDate ?? range.endDate, target })}
    />
  );
}

export function AgendaLineRow({
  line,
  dates,
}: {
  line: AgendaLine;
  dates: string[];
}): ReactElement {
  const navigation = useAppNavigation();
  const text = describeAgendaLine(line, dates.length);

  function openCard(date = getRangeOfDates(dates).endDate): void {
    navigation.navigate('Card', { date });
  }

  switch (line.type) {
    case 'target':
      if (line.actedDates.length > 0) return <ActedTargetRow line={line} text={text} />;
      return (
        <AgendaRow
          text={text}
          isEmphasized={line.meetsRule}
          onPress={() => openCard(line.highestDates[0])}
        />
      );
    case 'noSafetyAnswers':
      return (
        <AgendaRow
          text={text}
          isEmphasized={false}
          onPress={() => navigation.navigate('CustomizeCard')}
        />
      );
    case 'openHomework':
      return (
        <AgendaRow text={text} onPress={() => navigation.popTo('Home', { screen: 'Practice' })} />
      );
    case 'missedCards':
    case 'missedMedication':
      return <AgendaRow text={text} onPress={() => openCard(line.dates[0])} />;
  }
}
