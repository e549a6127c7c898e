import { getWeekday, listDates, listWeekRanges, type DateRange } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Text } from '@/components/ui';
import { buildGridSections } from '@/features/week';
import { useCardTableBuilder, usePaidFeature, useRequest } from '@/hooks';
import { useServices } from '@/services';
import { useCardsInRange, useUser } from '@/store';
import { buildCardHtml } from './buildCardHtml';
import { CARD_PAGE } from './cardStyles';

interface SharePdfButtonProps {
  /** A range for which `findPdfRangeError` returns null. */
  range: DateRange;
  includesNotes: boolean;
}

/** The export button, under what the PDF will hold or why it cannot be made. */
export function SharePdfButton({ range, includesNotes }: SharePdfButtonProps): ReactElement {
  const { t } = useTranslation(['dataExport', 'common']);
  const { documents } = useServices();
  const { displayName, therapyDay } = useUser();
  const { isUnlocked, runIfUnlocked } = usePaidFeature('pdfExport');
  const { cards, status, retry } = useCardsInRange(range);
  const buildTable = useCardTableBuilder();
  const weekRanges = listWeekRanges(range, therapyDay ?? getWeekday(range.endDate));

  const exportRequest = useRequest(async () => {
    const weeks = weekRanges.map((weekRange) => {
      const table = buildTable(cards, listDates(weekRange));
      return { table, sections: buildGridSections(table) };
    });
    await documents.sharePdf({
      baseName: `diary-card-${range.startDate}-to-${range.endDate}`,
      html: buildCardHtml({ range, weeks, displayName, includesNotes }),
      page: CARD_PAGE,
    });
  });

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
      {exportRequest.error && <Notice tone="danger" message={t('failed')} />}
      {status === 'ready' && (
        <Text variant="caption" tone="secondary" align="center">
          {t('pdf.cardCount', { count: cards.length })} ·{' '}
          {t('pdf.weekCount', { count: weekRanges.length })}
        </Text>
      )}
      <Button
        icon={isUnlocked ? 'share-outline' : 'lock-closed-outline'}
        label={t('pdf.action')}
        disabled={status !== 'ready'}
        isLoading={exportRequest.isPending}
        onPress={() => runIfUnlocked(exportRequest.run)}
      />
    </>
  );
}
