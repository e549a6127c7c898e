import { getWeekday, listDates, type CardTable, type DateRange } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, HStack, Text, VStack } from '@/components/ui';
import { formatDate, formatWeekday } from '@/i18n';
import { spacing, TARGET_GROUP_TONES, type Tone } from '@/theme';
import { buildGridSections, type GridSection } from './gridSections';
import { AnswerRow, DayHeaderRow, type GridDay } from './WeekGridRows';

const SECTION_TONES: Record<GridSection['name'], Tone> = {
  ...TARGET_GROUP_TONES,
  mood: 'info',
  activities: 'info',
  skills: 'success',
};

/** By the skills, the first day header has scrolled out of view. */
const SECTIONS_WITH_DAY_HEADER: GridSection['name'][] = ['mood', 'skills'];

function buildGridDay(date: string, today: string): GridDay {
  return {
    date,
    weekdayName: formatDate(date, 'weekday'),
    weekdayInitial: formatWeekday(getWeekday(date), 'initial'),
    dayOfMonth: formatDate(date, 'day'),
    isFuture: date > today,
  };
}

interface WeekGridProps {
  table: CardTable;
  /** The whole week. `table` ends earlier if today does. */
  week: DateRange;
  today: string;
}

export function WeekGrid({ table, week, today }: WeekGridProps): ReactElement {
  const { t } = useTranslation('week');
  const sections = buildGridSections(table);
  const days = listDates(week).map((date) => buildGridDay(date, today));

  return (
    <Card style={{ paddingHorizontal: spacing.md + 2 }}>
      {sections.map(({ name, rows }) => (
        <VStack key={name}>
          {name !== 'mood' && (
            <Text
              variant="overline"
              tone="secondary"
              role="heading"
              style={{ marginBottom: spacing.xs }}
            >
              {t(`sections.${name}`)}
            </Text>
          )}
          {SECTIONS_WITH_DAY_HEADER.includes(name) && <DayHeaderRow days={days} />}
          {rows.map((row) => (
            <AnswerRow key={row.key} row={row} days={days} tone={SECTION_TONES[name]} />
          ))}
        </VStack>
      ))}
      <HStack aria-hidden wrap style={{ columnGap: spacing.md }}>
        {t('legend', { returnObjects: true }).map((entry) => (
          <Text key={entry} variant="caption" tone="secondary">
            {entry}
          </Text>
        ))}
      </HStack>
    </Card>
  );
}
