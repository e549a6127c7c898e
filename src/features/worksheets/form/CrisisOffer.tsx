import { hasSelfHarmWords, listTypedTexts, type WorksheetAnswer } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useAppNavigation } from '@/hooks';

/** Links to Crisis while `answer` has words of suicide or self-harm. */
export function CrisisOffer({
  answer,
}: {
  answer: WorksheetAnswer | undefined;
}): ReactElement | null {
  const { t } = useTranslation(['worksheets', 'common']);
  const navigation = useAppNavigation();
  if (!listTypedTexts(answer).some(hasSelfHarmWords)) return null;
  return (
    <Notice
      tone="danger"
      icon="help-buoy-outline"
      message={t('form.crisisOffer')}
      actions={[{ label: t('common:helpNow'), onPress: () => navigation.navigate('Crisis') }]}
    />
  );
}
