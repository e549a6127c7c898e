import type { MedicalCaution } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, HStack, Icon, Separated, Text, VStack } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { GuideFrame } from './GuideFrame';

interface GuideCautionProps {
  skillTitle: string;
  caution: MedicalCaution;
  onAccept: () => void;
}

export function GuideCaution({ skillTitle, caution, onAccept }: GuideCautionProps): ReactElement {
  const { t } = useTranslation('crisis');
  const navigation = useAppNavigation();
  return (
    <GuideFrame
      skillTitle={skillTitle}
      title={t('guide.cautionTitle')}
      subtitle={caution.reason}
      footer={
        <VStack gap="sm">
          <Button label={t('guide.acceptCaution')} onPress={onAccept} />
          <Button
            variant="card"
            label={t('guide.breatheInstead')}
            onPress={() => navigation.replace('CrisisGuide', { guideId: 'paced-breathing' })}
          />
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
