import type { JournalEntry } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { usePaidFeature, useRequest, useToast } from '@/hooks';
import { formatDate } from '@/i18n';
import { useSharePdf } from '@/pdf';
import { buildEntryPdfBlocks } from './buildEntryPdfBlocks';

/** Shares one result as a PDF, which needs no journal sharing. */
export function ResultPdfButton({ entry }: { entry: JournalEntry }): ReactElement {
  const { t } = useTranslation('worksheets');
  const sharePdf = useSharePdf();
  const showToast = useToast();
  const { runIfUnlocked } = usePaidFeature('pdfExport');

  const request = useRequest(() =>
    // The file name can show in a mail's preview, so it does not name the worksheet or the target.
    sharePdf(`worksheet-${entry.date}`, {
      title: entry.kind === 'chainAnalysis' ? t('chain.title') : t('result.pdfTitle'),
      sections: [
        { subtitle: formatDate(entry.date, 'monthDayYear'), blocks: buildEntryPdfBlocks(entry) },
      ],
    }),
  );

  async function exportResult(): Promise<void> {
    if (!(await request.run())) showToast({ message: t('result.pdfFailed') });
  }

  return (
    <IconButton
      icon="share-outline"
      label={t('result.sharePdf')}
      disabled={request.isPending}
      onPress={() => runIfUnlocked(exportResult)}
    />
  );
}
