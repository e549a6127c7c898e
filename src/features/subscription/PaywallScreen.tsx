import type { Plan } from '@midpath/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { Button, Notice, Skeleton, Text } from '@/components/ui';
import { useAppNavigation, useSubscription, useToast, type ScreenProps } from '@/hooks';
import { useIsOnline } from '@/store';
import { BenefitsCard } from './BenefitsCard';
import { BillingNotice } from './BillingNotice';
import { usePlanOffers, usePurchaseRequest, useRestoreRequest } from './billingRequests';
import { formatPrice } from './formatPrice';
import { PaywallLinks } from './PaywallLinks';
import { PlanPicker } from './PlanPicker';

const PLAN_CARD_HEIGHTS = [72, 72];

/** Covers a purchase, a restore, and an entitlement that arrives by sync. */
function useCloseWhenSubscribed(): void {
  const { t } = useTranslation('subscription');
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { isSubscribed } = useSubscription();
  useFocusEffect(
    useCallback(() => {
      if (!isSubscribed) return;
      showToast({ message: t('activated') });
      navigation.goBack();
    }, [isSubscribed, navigation, showToast, t]),
  );
}

export function PaywallScreen({ route }: ScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation('subscription');
  const isOnline = useIsOnline();
  const { offers, ...offersRequest } = usePlanOffers();
  const purchaseRequest = usePurchaseRequest();
  const restoreRequest = useRestoreRequest();
  const [selectedPlan, setSelectedPlan] = useState<Plan>(purchaseRequest.resumedPlan ?? 'month');
  useCloseWhenSubscribed();

  const headline = route.params?.feature ?? 'general';
  const offer = offers?.find(({ plan }) => plan === selectedPlan) ?? offers?.[0];
  const price = offer && formatPrice(offer.price, offer.currencyCode);
  const isBusy = purchaseRequest.isPending || restoreRequest.isPending;

  function purchasePlan(): void {
    restoreRequest.clearError();
    if (offer) void purchaseRequest.run(offer.plan);
  }

  function restorePurchases(): void {
    purchaseRequest.clearError();
    void restoreRequest.run();
  }

  return (
    <StackScreen
      backIcon="close"
      title={t(`headlines.${headline}.title`)}
      subtitle={t(`headlines.${headline}.message`)}
      footer={
        <>
          {isOnline ? (
            <BillingNotice
              error={purchaseRequest.error ?? restoreRequest.error}
              onRetry={purchaseRequest.error ? purchasePlan : restorePurchases}
            />
          ) : (
            <Notice icon="cloud-offline-outline" message={t('offline')} />
          )}
          <PaywallLinks
            isRestoring={restoreRequest.isPending}
            canRestore={isOnline && !isBusy}
            onRestore={restorePurchases}
          />
          {offer && (
            <Button
              label={
                purchaseRequest.isPending
                  ? t('purchasing')
                  : t(`subscribe.${offer.plan}`, { price })
              }
              isLoading={purchaseRequest.isPending}
              disabled={!isOnline || isBusy}
              onPress={purchasePlan}
            />
          )}
        </>
      }
    >
      <BenefitsCard isSubscribed={false} />
      <BillingNotice error={offersRequest.error} onRetry={offersRequest.run} />
      {!offers && !offersRequest.error && <Skeleton cardHeights={PLAN_CARD_HEIGHTS} />}
      {offers && offer && (
        <PlanPicker
          offers={offers}
          selectedPlan={offer.plan}
          disabled={isBusy}
          onChange={setSelectedPlan}
        />
      )}
      <Text variant="caption" tone="secondary" align="center">
        {offer && `${t(`renewalTerms.${offer.plan}`, { price })} `}
        {t('alwaysFree')}
      </Text>
    </StackScreen>
  );
}
