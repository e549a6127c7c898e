import type { BuiltInCrisisItem, MedicalCaution } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, HStack, Icon, Separated, Text, VStack } from '@/components/ui';
import { GuideFrame } from './GuideFrame';

interface GuideCautionProps {
  guide: BuiltInCrisisItem;
  caution: MedicalCaution;
  onContinue: () => void;
  onBreatheInstead: () => void;
}

export function GuideCaution({
  guide,
  caution,
  onContinue,
  onBreatheInstead,
}: GuideCautionProps): ReactElement {
  const { t } = useTranslation('crisis');
  return (
    <GuideFrame
      guide={guide}
      title={t('guide.cautionTitle')}
      subtitle={caution.reason}
      footer={
        <VStack gap="sm">
          <Button label={t('guide.acceptCaution')} onPress={onContinue} />
          <Button variant="card" label={t('guide.breatheInstead')} onPress={onBreatheInstead} />
        </VStack>
      }
    >
      <Card title={t('guide.askDoctor')}>
        <Separated>
          {caution.conditions.map((condition) => (
            <HStack key={condition} gap="md">
              <Icon name="alert-circle-outline" tone="accent" size={22} />
              <Text variant="lead">{condition}</Text>
            </HStack>
          ))}
        </Separated>
      </Card>
    </GuideFrame>
  );
}
