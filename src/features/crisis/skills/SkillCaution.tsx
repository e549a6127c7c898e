import type { MedicalCaution } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, HStack, Icon, Separated, Text, VStack } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { GuideScreen } from './GuideScreen';

interface SkillCautionProps {
  skillTitle: string;
  caution: MedicalCaution;
  onAccept: () => void;
}

export function SkillCaution({ skillTitle, caution, onAccept }: SkillCautionProps): ReactElement {
  const { t } = useTranslation('crisis');
  const navigation = useAppNavigation();
  return (
    <GuideScreen
      skillTitle={skillTitle}
      title={t('skill.cautionTitle')}
      subtitle={caution.reason}
      footer={
        <VStack gap="sm">
          <Button label={t('skill.acceptCaution')} onPress={onAccept} />
          <Button
            variant="card"
            label={t('skill.breatheInstead')}
            onPress={() => navigation.replace('CrisisSkill', { skillId: 'paced-breathing' })}
          />
        </VStack>
      }
    >
      <Card title={t('skill.askDoctor')}>
        <Separated>
          {caution.conditions.map((condition) => (
            <HStack key={condition} gap="md">
              <Icon name="alert-circle-outline" tone="accent" size={22} />
              <Text variant="lead">{condition}</Text>
            </HStack>
          ))}
        </Separated>
      </Card>
    </GuideScreen>
  );
}
