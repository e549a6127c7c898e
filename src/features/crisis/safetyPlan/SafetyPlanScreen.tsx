import { groupPlanItems } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { LoadState, UpdateNotice } from '@/components/states';
import { EmptyState, IconButton, SectionHeader } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { ContactRow } from '../contacts/ContactRow';
import { CrisisLineCard } from '../lines/CrisisLineCard';
import { getContentLoad, usePersonalContent } from '../personalContent/usePersonalContent';
import { PlanItemText } from './PlanItemText';
import { PlanStepCard } from './PlanStepCard';
import { SharePlanButton } from './SharePlanButton';

export function SafetyPlanScreen(): ReactElement {
  const { t } = useTranslation('crisis');
  const navigation = useAppNavigation();
  const content = usePersonalContent();
  const { planItems, canEdit } = content;
  const hasPlan = planItems.length > 0;
  const filledSteps = groupPlanItems(planItems).filter(({ items }) => items.length > 0);

  function openEditor(): void {
    navigation.navigate('SafetyPlanEditor');
  }

  return (
    <StackScreen
      title={t('plan.title')}
      subtitle={hasPlan ? t('plan.subtitle') : undefined}
      hasCrisisButton={false}
      actions={
        canEdit &&
        hasPlan && <IconButton icon="create-outline" label={t('plan.edit')} onPress={openEditor} />
      }
    >
      <LoadState load={getContentLoad(content)} skeletonHeights={[120, 120, 120]} />
      {canEdit && <UpdateNotice collections={['safetyPlanItems']} />}
      {canEdit && !hasPlan && (
        <EmptyState
          icon="shield-checkmark-outline"
          title={t('plan.emptyTitle')}
          message={t('plan.emptyMessage')}
          action={{ label: t('plan.start'), onPress: openEditor }}
        />
      )}
      {filledSteps.map(({ step, items }) => (
        <PlanStepCard key={step} step={step}>
          {items.map((item) => (
            <ContactRow key={item.id} name={item.text} contact={item.contact}>
              <PlanItemText item={item} />
            </ContactRow>
          ))}
        </PlanStepCard>
      ))}
      <SectionHeader title={t('moreHelp')} />
      <CrisisLineCard />
      {hasPlan && <SharePlanButton planItems={planItems} />}
    </StackScreen>
  );
}
