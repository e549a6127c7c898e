import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Artwork, Card, HStack, Icon, Text, VStack } from '@/components/ui';

const GLOW_SIZE = 170;
const GLOW_STYLE = { position: 'absolute', top: -95, right: -55, opacity: 0.75 } as const;

const BENEFITS = [
  { name: 'analytics', icon: 'stats-chart-outline', tone: 'info' },
  { name: 'sharing', icon: 'people-outline', tone: 'success' },
  { name: 'pdfExport', icon: 'document-text-outline', tone: 'accent' },
  { name: 'customization', icon: 'options-outline', tone: 'info' },
  { name: 'crisisItems', icon: 'help-buoy-outline', tone: 'success' },
  { name: 'reminders', icon: 'notifications-outline', tone: 'accent' },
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
        {BENEFITS.map(({ name, icon, tone }) => (
          <HStack key={name} gap="md">
            <Icon name={icon} tone={tone} size={18} />
            <Text variant="label" font="regular">
              {t(`benefits.${name}`)}
            </Text>
          </HStack>
        ))}
      </VStack>
    </Card>
  );
}
