import {
  CARD_COLLECTIONS,
  findPdfRangeError,
  getRangeEndingOn,
  MAX_PDF_DAY_COUNT,
  type DateRange,
} from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateRow } from '@/components/forms';
import { StackScreen } from '@/components/layout';
import { UpdateNotice } from '@/components/states';
import { Button, ChipGroup, Notice, RowGroup, SwitchRow } from '@/components/ui';
import { DisplayNameRow } from '@/features/account';
import { useToday, useWeekRange, type ScreenProps } from '@/hooks';
import { SharePdfButton, type PdfParts } from './SharePdfButton';

const PRESET_DAY_COUNTS = [30, 90];
const OPTIONAL_PARTS = [
  { name: 'topics', icon: 'chatbubbles-outline' },
  { name: 'notes', icon: 'create-outline' },
  { name: 'worksheets', icon: 'document-text-outline' },
] as const;

export function ExportPdfScreen({ route }: ScreenProps<'ExportPdf'>): ReactElement {
  const { t } = useTranslation('dataExport');
  const today = useToday();
  const currentWeek = { startDate: useWeekRange(today).startDate, endDate: today };
  const [range, setRange] = useState<DateRange>(route.params ?? currentWeek);
  const [parts, setParts] = useState<PdfParts>({ topics: false, notes: false, worksheets: false });
  const rangeError = findPdfRangeError(range);

  const presets = [
    { label: t('pdf.thisWeek'), value: currentWeek },
    ...PRESET_DAY_COUNTS.map((dayCount) => ({
      label: t('pdf.lastDays', { dayCount }),
      value: getRangeEndingOn(today, dayCount),
    })),
  ];
  const selectedPreset = presets.find(
    ({ value }) => value.startDate === range.startDate && value.endDate === range.endDate,
  );

  return (
    <StackScreen
      title={t('pdf.title')}
      subtitle={t('pdf.subtitle')}
      footer={
        rangeError ? (
          <>
            <Notice
              tone="danger"
              message={t(`pdf.rangeErrors.${rangeError}`, { limit: MAX_PDF_DAY_COUNT })}
            />
            <Button disabled icon="share-outline" label={t('pdf.action')} />
          </>
        ) : (
          <SharePdfButton range={range} parts={parts} />
        )
      }
    >
      <ChipGroup
        label={t('pdf.dates')}
        options={presets}
        value={selectedPreset?.value ?? null}
        onChange={setRange}
      />
      <RowGroup>
        <DateRow
          title={t('pdf.from')}
          date={range.startDate}
          onChange={(startDate) => setRange({ ...range, startDate })}
        />
        <DateRow
          title={t('pdf.to')}
          date={range.endDate}
          onChange={(endDate) => setRange({ ...range, endDate })}
        />
      </RowGroup>
      <RowGroup>
        {OPTIONAL_PARTS.map(({ name, icon }) => (
          <SwitchRow
            key={name}
            icon={icon}
            title={t(`pdf.parts.${name}.title`)}
            subtitle={t(`pdf.parts.${name}.hint`)}
            isOn={parts[name]}
            onChange={(isIncluded) => setParts({ ...parts, [name]: isIncluded })}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <DisplayNameRow />
      </RowGroup>
      <UpdateNotice collections={CARD_COLLECTIONS} range={range} />
      <Notice isStatic tone="neutral" icon="lock-open-outline" message={t('privacy')} />
    </StackScreen>
  );
}
