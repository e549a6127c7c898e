import type { SafetyPlanItem } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';
import { useRequest, useToday } from '@/hooks';
import { useSharePdf } from '@/pdf';
import { useCrisisLine } from '../lines/useCrisisLine';
import { buildPlanPdf } from './buildPlanPdf';

export function SharePlanButton({ planItems }: { planItems: SafetyPlanItem[] }): ReactElement {
  const { t } = useTranslation('crisis');
  const sharePdf = useSharePdf();
  const line = useCrisisLine();
  const today = useToday();
  const request = useRequest(() =>
    sharePdf(t('plan.pdf.fileName'), buildPlanPdf(planItems, line, today)),
  );
  return (
    <>
      <Button
        variant="card"
        icon="share-outline"
        label={t('plan.pdf.share')}
        isLoading={request.isPending}
        onPress={() => request.run()}
      />
      {request.error && <Notice tone="danger" message={t('plan.pdf.failed')} />}
    </>
  );
}
