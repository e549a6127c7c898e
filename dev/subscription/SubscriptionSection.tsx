import { useState, type ReactElement } from 'react';
import { Card, ChipGroup, FieldLabel, SwitchRow } from '@/components/ui';
import type { StoreFailure } from '@/services/billing/Billing';
import { DevAction, type DevSectionProps } from '../panel/DevAction';

const SLOW_STORE_LATENCY_MS = 3000;

const FAILURE_OPTIONS: { value: StoreFailure | null; label: string }[] = [
  { value: null, label: 'Succeed' },
  { value: 'purchaseFailed', label: 'Fail' },
  { value: 'timeout', label: 'Time out' },
  { value: 'purchaseCancelled', label: 'Get cancelled' },
  { value: 'storeUnavailable', label: 'Find no store' },
];

export function SubscriptionSection({ services }: DevSectionProps): ReactElement {
  const { billing, network } = services;
  const [failure, setFailure] = useState(billing.failure);
  const [isSlow, setIsSlow] = useState(billing.latencyMs > 0);

  /** The app pulls on every network event. */
  function requestSync(): void {
    network.setOnline(network.isOnline);
  }

  return (
    <Card title="Store">
      <DevAction
        label="Grant six months"
        action={() => billing.grantEntitlement('sixMonth').then(requestSync)}
      />
      <DevAction
        label="Grant one month, not renewing"
        action={() => billing.grantEntitlement('month', { willRenew: false }).then(requestSync)}
      />
      <DevAction label="Expire now" action={() => billing.expireEntitlement().then(requestSync)} />
      <FieldLabel>Purchases</FieldLabel>
      <ChipGroup
        label="Purchases"
        options={FAILURE_OPTIONS}
        value={failure}
        onChange={(value) => {
          billing.failure = value;
          setFailure(value);
        }}
      />
      <SwitchRow
        title="Slow store"
        isOn={isSlow}
        onChange={(isOn) => {
          billing.latencyMs = isOn ? SLOW_STORE_LATENCY_MS : 0;
          setIsSlow(isOn);
        }}
      />
    </Card>
  );
}
