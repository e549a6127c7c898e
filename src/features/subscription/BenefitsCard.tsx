import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Artwork, Card, HStack, Icon, Text, VStack } from '@/components/ui';

const GLOW_SIZE = 170;
const GLOW_STYLE = { position: 'absolute', top: -95, right: -55, opacity: 0.75 } as const;

const BENEFITS = [
  { name: 'analytics', icon: 'stats-chart-outline' },
  { name: 'sharing', icon: 'people-outline' },
  { name: 'pdfExport', icon: 'document-text-outline' },
  { name: 'customization', icon: 'options-outline' },
  { name: 'crisisItems', icon: 'help-buoy-outline' },
  { name: 'reminders', icon: 'notifications-outline' },
] as const;

export function BenefitsCard({ isSubscribed }: { isSubscribed: boolean }): ReactElement {
  const { t } = useTranslation('subscription');
  return (
    <Card
      title={isSubscribed ? t('benefits.unlocked') : t('benefits.locked')}
      style={{ overflow: 'hidden' }}
    >
      <Artwork size={GLOW_SIZE} style={GLOW_STYLE} />
      <VStack gap="sm">
        {BENEFITS.map(({ name, icon }) => (
          <HStack key={name} gap="md">
            <Icon name={icon} tone="info" size={18} />
            <Text variant="label" font="regular">
              {t(`benefits.${name}`)}
            </Text>
          </HStack>
        ))}
      </VStack>
    </Card>
  );
}
