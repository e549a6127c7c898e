import {
  groupPlanItems,
  sortByOrder,
  type SafetyPlanItem,
  type SafetyPlanStep,
} from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { Button, HStack, Icon, Text, Touchable, VStack } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { useRows } from '@/store';
import { spacing } from '@/theme';
import { RemovedRowsButton } from '../removed/RemovedRowsButton';
import { PlanItemSheet } from './PlanItemSheet';
import { PlanItemText } from './PlanItemText';
import { PlanStepCard } from './PlanStepCard';

export function SafetyPlanEditorScreen(): ReactElement {
  const { t } = useTranslation(['crisis', 'common']);
  const navigation = useAppNavigation();
  const planItems = sortByOrder(useRows('safetyPlanItems'));
  const [selection, setSelection] = useState<{ step: SafetyPlanStep; item?: SafetyPlanItem }>();

  return (
    <StackScreen
      overline={t('plan.title')}
      title={t('plan.editorTitle')}
      subtitle={t('plan.editorSubtitle')}
      footer={<Button label={t('common:done')} onPress={() => navigation.goBack()} />}
    >
      {groupPlanItems(planItems).map(({ step, items }) => (
        <PlanStepCard key={step} step={step}>
          {items.map((item) => (
            <Touchable
              key={item.id}
              aria-label={t('plan.editLine', { text: item.text })}
              hitSlop={spacing.md}
              onPress={() => setSelection({ step, item })}
            >
              <HStack gap="md">
                <VStack fill>
                  <PlanItemText item={item} />
                </VStack>
                <Icon name="create-outline" tone="secondary" />
              </HStack>
            </Touchable>
          ))}
          <Touchable
            aria-label={t('plan.addLineTo', { step: t(`plan.steps.${step}.title`) })}
            hitSlop={spacing.md}
            onPress={() => setSelection({ step })}
          >
            <HStack gap="md" justify="space-between">
              <Text font="medium" tone="info">
                {items.length === 0 ? t(`plan.steps.${step}.question`) : t('plan.addLine')}
              </Text>
              <Icon name="add-circle-outline" tone="info" size={22} />
            </HStack>
          </Touchable>
        </PlanStepCard>
      ))}
      <RemovedRowsButton />
      {selection && <PlanItemSheet {...selection} onClose={() => setSelection(undefined)} />}
    </StackScreen>
  );
}
