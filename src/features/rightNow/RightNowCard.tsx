import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  CORNER_ARTWORK_CLEARANCE,
  CornerArtwork,
  Text,
  Title,
  VStack,
} from '@/components/ui';
import { useAppNavigation } from '@/hooks';

/** Leads to Right now from the top of Practice. */
export function RightNowCard(): ReactElement {
  const { t } = useTranslation('rightNow');
  const navigation = useAppNavigation();
  return (
    <Card>
      <CornerArtwork palette="sky" />
      <VStack gap="xs" style={{ marginRight: CORNER_ARTWORK_CLEARANCE }}>
        <Title variant="subtitle">{t('invitation.title')}</Title>
        <Text variant="label" font="regular" tone="secondary">
          {t('invitation.message')}
        </Text>
      </VStack>
      <Button
        icon="compass-outline"
        label={t('name')}
        onPress={() => navigation.navigate('RightNow')}
      />
    </Card>
  );
}
