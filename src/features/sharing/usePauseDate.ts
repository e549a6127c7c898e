import { DAY_MS, getLocalDate, SINGLETON_ROW_ID } from '@midpath/core';
import { useClockValue } from '@/hooks';
import { useServices } from '@/services';
import { useAccount, useRow } from '@/store';

const WARNING_PERIOD_MS = 14 * DAY_MS;

/** Returns the local date on which sharing pauses, if the subscription ends soon and will not renew. */
export function usePauseDate(): string | null {
  const account = useAccount();
  const { clock } = useServices();
  const entitlement = useRow('entitlements', SINGLETON_ROW_ID);
  const isEndingSoon = useClockValue(
    () =>
      entitlement?.willRenew === false &&
      entitlement.expiresAt - account.getServerNow() <= WARNING_PERIOD_MS,
  );
  return entitlement && isEndingSoon
    ? getLocalDate(new Date(entitlement.expiresAt), clock.getTimeZone())
    : null;
}
