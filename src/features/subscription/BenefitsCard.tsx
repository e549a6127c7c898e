import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, HStack, Icon, Text, VStack } from '@/components/ui';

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
    <Card title={isSubscribed ? t('benefits.unlocked') : t('benefits.locked')}>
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
