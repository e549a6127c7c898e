import { isSkillUsed, MAX_SKILL_RATING, SKILL_MODULES } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import {
  Card,
  HStack,
  ListRow,
  Notice,
  RowGroup,
  SectionHeader,
  Text,
  TextBadge,
  VStack,
} from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { getSkillRatingLabel } from '@/i18n';
import { LESSON_PICTURES } from '@content/lessons';
import { BulletList } from '../lesson/BulletList';
import { StepList } from '../lesson/StepList';
import { MODULE_APPEARANCES } from '../moduleAppearances';
import { PictureCard } from '../picture/PictureCard';

function SkillScale(): ReactElement {
  return (
    <VStack gap="xs">
      {Array.from({ length: MAX_SKILL_RATING + 1 }, (_, rating) => (
        <HStack key={rating} accessible gap="md">
          <TextBadge text={rating} tone={isSkillUsed(rating) ? 'success' : 'neutral'} />
          <Text>{getSkillRatingLabel(rating)}</Text>
        </HStack>
      ))}
    </VStack>
  );
}

export function OrientationScreen(): ReactElement {
  const { t } = useTranslation(['skillGuides', 'skills', 'common']);
  const navigation = useAppNavigation();
  return (
    <StackScreen title={t('orientation.title')} subtitle={t('orientation.introduction')}>
      <PictureCard picture={LESSON_PICTURES.orientation} />
      <SectionHeader title={t('orientation.modules')} />
      <RowGroup>
        {SKILL_MODULES.map((module) => (
          <ListRow
            key={module}
            icon={MODULE_APPEARANCES[module].icon}
            tone={MODULE_APPEARANCES[module].tone}
            title={t(`common:modules.${module}`)}
            subtitle={t(`skills:moduleIntros.${module}`)}
            onPress={() => navigation.navigate('SkillLibrary', { module })}
          />
        ))}
      </RowGroup>
      <Card title={t('orientation.card.title')}>
        <StepList steps={t('orientation.card.steps', { returnObjects: true })} />
      </Card>
      <Card title={t('orientation.scale.title')}>
        <Text tone="secondary">{t('orientation.scale.message')}</Text>
        <SkillScale />
      </Card>
      <Card title={t('orientation.coaching.title')}>
        <Text tone="secondary">{t('orientation.coaching.message')}</Text>
        <BulletList items={t('orientation.coaching.reasons', { returnObjects: true })} />
        <Text tone="secondary">{t('orientation.coaching.preparation')}</Text>
        <Notice
          isStatic
          icon="help-buoy-outline"
          message={t('orientation.coaching.emergency')}
          actions={[{ label: t('common:helpNow'), onPress: () => navigation.navigate('Crisis') }]}
        />
      </Card>
    </StackScreen>
  );
}
