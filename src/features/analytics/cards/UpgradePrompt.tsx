import { MIN_TREND_CARD_COUNT } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, HStack, IconBadge, Text } from '@/components/ui';
import { usePaidFeature } from '@/hooks';
import { sizes } from '@/theme';

const BENEFITS = [
  { name: 'ranges', icon: 'calendar-outline', tone: 'info' },
  { name: 'skills', icon: 'leaf-outline', tone: 'success' },
  { name: 'targets', icon: 'locate-outline', tone: 'accent' },
  { name: 'correlations', icon: 'link-outline', tone: 'info' },
] as const;

export function UpgradePrompt({ cardCount }: { cardCount: number }): ReactElement {
  const { t } = useTranslation('analytics');
  const { openPaywall } = usePaidFeature('advancedAnalytics');
  const missingCardCount = MIN_TREND_CARD_COUNT - cardCount;
  return (
    <Card
      title={t('upgrade.title')}
      accessory={<Badge icon="lock-closed-outline" tone="neutral" label={t('upgrade.badge')} />}
    >
      {BENEFITS.map(({ name, icon, tone }) => (
        <HStack key={name} gap="md">
          <IconBadge name={icon} tone={tone} size={sizes.chip} />
          <Text variant="label" font="regular">
            {t(`upgrade.benefits.${name}`)}
          </Text>
        </HStack>
      ))}
      {missingCardCount > 0 && (
        <Text variant="caption" tone="secondary">
          {t('upgrade.missingCards', { count: missingCardCount })}
        </Text>
      )}
      <Button
        isCompact
        variant="tinted"
        tone="info"
        label={t('upgrade.action')}
        onPress={openPaywall}
      />
    </Card>
  );
}
