import { getWeekday, type CardTable } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, HStack, Text, VStack } from '@/components/ui';
import { formatDate, formatWeekday } from '@/i18n';
import { spacing, type Tone } from '@/theme';
import { buildGridSections, type GridSection } from './gridSections';
import { AnswerRow, DayHeaderRow, type GridDay } from './WeekGridRows';

/** With more rows than this the first day header scrolls out of view, so each section repeats it. */
const MAX_ROW_COUNT_PER_HEADER = 12;

const SECTION_TONES: Record<GridSection['name'], Tone> = {
  mood: 'info',
  targets: 'accent',
  skills: 'success',
  activities: 'neutral',
};

function buildGridDay(date: string, today: string): GridDay {
  return {
    date,
    weekdayName: formatDate(date, 'weekday'),
    weekdayInitial: formatWeekday(getWeekday(date), 'initial'),
    dayOfMonth: formatDate(date, 'day'),
    isFuture: date > today,
  };
}

export function WeekGrid({ table, today }: { table: CardTable; today: string }): ReactElement {
  const { t } = useTranslation('week');
  const sections = buildGridSections(table);
  const days = table.dates.map((date) => buildGridDay(date, today));
  const isLong = sections.flatMap(({ rows }) => rows).length > MAX_ROW_COUNT_PER_HEADER;

  return (
    <Card>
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
          {(name === 'mood' || isLong) && <DayHeaderRow days={days} />}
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
