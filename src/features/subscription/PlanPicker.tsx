import {
  computeMonthlyPrice,
  computeSavingPercent,
  type Plan,
  type PlanOffer,
} from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HStack, Icon, OptionRow, Text, VStack } from '@/components/ui';
import { formatPrice } from './formatPrice';

interface PlanPickerProps {
  offers: PlanOffer[];
  selectedPlan: Plan;
  disabled: boolean;
  onChange: (plan: Plan) => void;
}

export function PlanPicker({
  offers,
  selectedPlan,
  disabled,
  onChange,
}: PlanPickerProps): ReactElement {
  const { t } = useTranslation('subscription');
  return (
    <VStack role="radiogroup" aria-label={t('offers.label')} gap="sm">
      {offers.map((offer) => {
        const { plan, currencyCode } = offer;
        const isSelected = plan === selectedPlan;
        const label = t(`plans.${plan}`);
        const price = formatPrice(offer.price, currencyCode);
        const monthlyPrice = formatPrice(computeMonthlyPrice(offer), currencyCode);
        const description = t(`offers.${plan}`, { monthlyPrice });
        const percent = computeSavingPercent(offer, offers);
        const saving = percent > 0 ? t('offers.saving', { percent }) : null;
        return (
          <OptionRow
            key={plan}
            isCard
            aria-label={[label, price, description, saving].filter(Boolean).join(', ')}
            label={label}
            description={description}
            isSelected={isSelected}
            disabled={disabled}
            onPress={() => onChange(plan)}
            trailing={
              <HStack gap="md">
                <VStack align="flex-end">
                  <Text variant="heading" maxScale={1.4}>
                    {price}
                  </Text>
                  {saving !== null && (
                    <Text variant="caption" font="semibold" tone="success" maxScale={1.4}>
                      {saving}
                    </Text>
                  )}
                </VStack>
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  tone={isSelected ? 'info' : 'secondary'}
                  size={22}
                />
              </HStack>
            }
          />
        );
      })}
    </VStack>
  );
}
