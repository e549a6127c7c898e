import { shouldOfferCrisisHelp } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { ListRow, RowGroup } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { useAppSelector } from '@/store';
import { listRowsInRange } from '@/sync';

/** Rendered below the targets, so that appearing never moves the control that was just tapped. */
export function SupportOffers({ date }: { date: string }): ReactElement | null {
  const { t } = useTranslation('today');
  const navigation = useAppNavigation();
  const {
    isCrisisHelpOffered,
    actedLabel,
    actedTargetId = '',
  } = useAppSelector((state) => {
    const answers = listRowsInRange(state.account, 'entryTargets', {
      startDate: date,
      endDate: date,
    });
    return {
      isCrisisHelpOffered: answers.some(shouldOfferCrisisHelp),
      actedLabel: answers.find(({ acted }) => acted)?.label,
      actedTargetId: answers.find(({ acted }) => acted)?.targetId,
    };
  }, shallowEqual);

  if (!isCrisisHelpOffered && actedLabel === undefined) return null;
  return (
    <RowGroup>
      {isCrisisHelpOffered && (
        <ListRow
          icon="help-buoy-outline"
          title={actedLabel === undefined ? t('crisisOffer.title') : t('crisisOffer.actedTitle')}
          subtitle={t('crisisOffer.subtitle')}
          onPress={() => navigation.navigate('Crisis')}
        />
      )}
      {actedLabel !== undefined && (
        <ListRow
          icon="git-commit-outline"
          tone="accent"
          title={t('chainOffer.title')}
          subtitle={t('chainOffer.subtitle')}
          onPress={() =>
            navigation.navigate('ChainAnalysis', {
              date,
              target: { id: actedTargetId, label: actedLabel },
            })
          }
        />
      )}
    </RowGroup>
  );
}
