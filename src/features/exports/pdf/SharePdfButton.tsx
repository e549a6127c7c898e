import {
  assembleCards,
  CARD_COLLECTIONS,
  getEntryCategory,
  getWeekday,
  isDateInRange,
  isLiveRow,
  listDates,
  sortJournalEntries,
  splitIntoWeeks,
  type DateRange,
  type JournalEntry,
} from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Text } from '@/components/ui';
import { selectTopics } from '@/features/topics';
import { buildCardPdf, getSourceRanges, HOMEWORK_COLLECTIONS } from '@/features/week';
import { buildEntryPdfBlocks } from '@/features/worksheets';
import { usePaidFeature, useSignUpDate, useToday } from '@/hooks';
import { useSharePdf } from '@/pdf';
import {
  combineLoads,
  CONFIGURATION_COLLECTIONS,
  selectConfigurationRows,
  selectRowsInRange,
  useAppStore,
  useCardsInRange,
  useRangeLoad,
  useUser,
  type RootState,
} from '@/store';
import { ExportButton } from '../ExportButton';

const JOURNAL_COLLECTIONS = ['journalEntries'] as const;
const PULLED_COLLECTIONS = [
  ...CARD_COLLECTIONS,
  ...CONFIGURATION_COLLECTIONS,
  ...HOMEWORK_COLLECTIONS,
  ...JOURNAL_COLLECTIONS,
  'sessionTopics',
] as const;

export type PdfParts = Record<'topics' | 'notes' | 'worksheets', boolean>;

interface SharePdfButtonProps {
  /** A range for which `findPdfRangeError` returns null. */
  range: DateRange;
  parts: PdfParts;
}

/** Returns the worksheets and chain analyses of `range`, oldest first. */
function selectWorksheetEntries(state: RootState, range: DateRange): JournalEntry[] {
  const { journalEntries } = selectRowsInRange(state, JOURNAL_COLLECTIONS, range);
  return sortJournalEntries(
    journalEntries.filter((entry) => isLiveRow(entry) && getEntryCategory(entry) !== 'entry'),
  ).reverse();
}

/** The export button, under what the PDF will hold or why it cannot be made. */
export function SharePdfButton({ range, parts }: SharePdfButtonProps): ReactElement {
  const { t } = useTranslation(['dataExport', 'common']);
  const store = useAppStore();
  const sharePdf = useSharePdf();
  const today = useToday();
  const lastWeekday = useUser().therapyDay ?? getWeekday(range.endDate);
  const access = usePaidFeature('pdfExport');
  const signUpDate = useSignUpDate();
  const ranges = getSourceRanges(range);
  const { cards, ...cardLoad } = useCardsInRange(ranges.cards);
  const homeworkLoad = useRangeLoad(HOMEWORK_COLLECTIONS, ranges.homework);
  const journalLoad = useRangeLoad(JOURNAL_COLLECTIONS, range);
  const { status, retry } = combineLoads(cardLoad, homeworkLoad, journalLoad);
  const cardCount = cards.filter(({ date }) => isDateInRange(date, range)).length;
  const weekCount = splitIntoWeeks(listDates(range), range.startDate, lastWeekday).length;

  function shareCardPdf(): Promise<void> {
    // Read after the pull, which this render's rows precede.
    const state = store.getState();
    const entries = parts.worksheets ? selectWorksheetEntries(state, range) : [];
    const content = buildCardPdf({
      ...selectRowsInRange(state, HOMEWORK_COLLECTIONS, ranges.homework),
      cards: assembleCards(selectRowsInRange(state, CARD_COLLECTIONS, ranges.cards)),
      configuration: selectConfigurationRows(state),
      today,
      signUpDate,
      range,
      lastWeekday,
      includesNotes: parts.notes,
      topics: parts.topics ? selectTopics(state) : [],
      worksheets: entries.map((entry) => ({
        date: entry.date,
        blocks: buildEntryPdfBlocks(entry),
      })),
    });
    return sharePdf(`diary-card-${range.startDate}-to-${range.endDate}`, content);
  }

  return (
    <>
      {status === 'restoring' && <Notice icon="cloud-download-outline" message={t('restoring')} />}
      {status === 'failed' && (
        <Notice
          tone="danger"
          message={t('common:loadFailed.message')}
          actions={[{ label: t('common:retry'), onPress: retry }]}
        />
      )}
      {status === 'ready' && (
        <Text variant="caption" tone="secondary" align="center">
          {t('pdf.cardCount', { count: cardCount })} · {t('pdf.weekCount', { count: weekCount })}
        </Text>
      )}
      <ExportButton
        label={t('pdf.action')}
        collections={PULLED_COLLECTIONS}
        access={access}
        disabled={status !== 'ready'}
        onExport={shareCardPdf}
      />
    </>
  );
}
