import { listEnabledScopes } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, HStack, Icon, Separator, Text, type IconName } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import type { Tone } from '@/theme';
import { getAccessLabel, getAccessMode, joinDetails, type AccessMode } from './grantText';
import { ProviderHeading } from './ProviderHeading';
import type { GrantWithState } from './useGrants';

const BADGE_STYLES: Record<AccessMode | 'unconfirmed', { tone: Tone; icon: IconName }> = {
  live: { tone: 'success', icon: 'sync-outline' },
  notLive: { tone: 'info', icon: 'paper-plane-outline' },
  pending: { tone: 'info', icon: 'hourglass-outline' },
  expired: { tone: 'neutral', icon: 'time-outline' },
  unconfirmed: { tone: 'accent', icon: 'help-circle-outline' },
  paused: { tone: 'accent', icon: 'pause-circle-outline' },
  revoked: { tone: 'neutral', icon: 'lock-closed-outline' },
};

interface GrantCardProps {
  grant: GrantWithState;
  isUnconfirmed?: boolean;
}

export function GrantCard({ grant, isUnconfirmed = false }: GrantCardProps): ReactElement {
  const { t } = useTranslation('sharing');
  const navigation = useAppNavigation();
  const mode = isUnconfirmed ? 'unconfirmed' : getAccessMode(grant);
  const badgeLabel = isUnconfirmed ? t('unconfirmed.title') : getAccessLabel(grant);
  const scopes = mode === 'revoked' ? [] : listEnabledScopes(grant);
  const scopeSummary = isUnconfirmed
    ? t('list.unconfirmed')
    : joinDetails(scopes.map((scope) => t(`scopes.${scope}`))) || t('list.nothingShared');

  return (
    <Card
      aria-label={[grant.providerName, badgeLabel, scopeSummary].join(', ')}
      onPress={() => navigation.navigate('Provider', { providerId: grant.providerId })}
    >
      <HStack gap="sm">
        <ProviderHeading
          providerId={grant.providerId}
          name={grant.providerName}
          details={grant.providerRole}
        />
        <Icon name="chevron-forward" tone="secondary" size={18} />
      </HStack>
      <Separator />
      <HStack gap="sm" wrap>
        <Badge label={badgeLabel} {...BADGE_STYLES[mode]} />
        <Text variant="caption" tone="secondary">
          {scopeSummary}
        </Text>
      </HStack>
    </Card>
  );
}
