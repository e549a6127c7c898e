import { getMaxTotal, getSeverityBand, type Assessment } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, HStack, ProportionBar, Separator, Text } from '@/components/ui';

export function ScoreCard({
  assessment,
  total,
  hasRiskFlag,
}: {
  assessment: Assessment;
  total: number;
  /** Hides the band, whose wording can reassure. */
  hasRiskFlag: boolean;
}): ReactElement {
  const { t } = useTranslation('assessments');
  const band = getSeverityBand(assessment, total);
  const maxTotal = getMaxTotal(assessment);
  return (
    <Card>
      <HStack wrap justify="space-between" gap="sm">
        <HStack align="baseline" gap="sm">
          <Text variant="figure">{total}</Text>
          <Text tone="secondary">{t('result.maxTotal', { maxTotal })}</Text>
        </HStack>
        {!hasRiskFlag && <Badge label={band.label} />}
      </HStack>
      <ProportionBar label={t('resultValue', { total, maxTotal })} proportion={total / maxTotal} />
      <Text>{hasRiskFlag ? t('risk.totalNote') : band.description}</Text>
      <Separator />
      <Text variant="caption" tone="secondary">
        {t('notDiagnosis')}
      </Text>
    </Card>
  );
}
