import type { PurchaseStore } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import {
  Artwork,
  BrandMark,
  Button,
  Card,
  HStack,
  ListRow,
  Notice,
  RowGroup,
  Text,
  VStack,
} from '@/components/ui';
import { useAppNavigation, useSubscription, useToast } from '@/hooks';
import { useServices } from '@/services';
import { useAccount } from '@/store';
import { useIsLargeText } from '@/theme';
import { BenefitsCard } from './BenefitsCard';
import { BillingNotice } from './BillingNotice';
import { useRestoreRequest } from './billingRequests';
import { usePlanSummary } from './usePlanSummary';

const MANAGEMENT_URL_BY_STORE: Record<PurchaseStore, string> = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  googlePlay: 'https://play.google.com/store/account/subscriptions',
};

function CurrentPlanCard({ isSubscribed }: { isSubscribed: boolean }): ReactElement {
  const { t } = useTranslation('subscription');
  const { planName, statusText } = usePlanSummary();
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <HStack gap="sm">
        <VStack fill gap="xs">
          <Text variant="overline" tone="secondary">
            {t('currentPlan')}
          </Text>
          <Text variant="subtitle">{planName}</Text>
          <Text variant="label" font="regular" tone="secondary">
            {statusText}
          </Text>
        </VStack>
        {!isLargeText && (
          <Artwork size={96} palette={isSubscribed ? 'sunrise' : 'sky'}>
            <BrandMark width={44} />
          </Artwork>
        )}
      </HStack>
    </Card>
  );
}

export function SubscriptionScreen(): ReactElement {
  const { t } = useTranslation('subscription');
  const navigation = useAppNavigation();
  const account = useAccount();
  const { links } = useServices();
  const showToast = useToast();
  const { entitlement, status, isSubscribed } = useSubscription();
  const restoreRequest = useRestoreRequest();
  const { store } = entitlement;

  async function restorePurchases(): Promise<void> {
    if (await restoreRequest.run()) showToast({ message: t('activated') });
  }

  function openPaywall(): void {
    restoreRequest.clearError();
    navigation.navigate('Paywall');
  }

  return (
    <StackScreen
      title={t('title')}
      onRefresh={() => account.syncNow(['entitlements'])}
      footer={!isSubscribed && <Button label={t('seePlans')} onPress={openPaywall} />}
    >
      <CurrentPlanCard isSubscribed={isSubscribed} />
      {status === 'expired' && <Notice message={t('expiredNotice')} />}
      <RowGroup>
        {store && (
          <ListRow
            icon="card-outline"
            title={t('manage')}
            subtitle={t(`stores.${store}`)}
            onPress={() =>
              links
                .openUrl(MANAGEMENT_URL_BY_STORE[store])
                .catch(() => showToast({ message: t('manageFailed') }))
            }
          />
        )}
        <ListRow
          icon="refresh-outline"
          title={restoreRequest.isPending ? t('restoring') : t('restore')}
          subtitle={t('restoreHint')}
          disabled={restoreRequest.isPending}
          onPress={restorePurchases}
        />
      </RowGroup>
      <BillingNotice error={restoreRequest.error} onRetry={restorePurchases} />
      <BenefitsCard isSubscribed={isSubscribed} />
      <Text variant="caption" tone="secondary" align="center">
        {t('alwaysFree')}
      </Text>
    </StackScreen>
  );
}
