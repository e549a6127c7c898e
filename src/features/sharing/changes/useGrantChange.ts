import {
  listEnabledScopes,
  MINUTE_MS,
  type ShareGrant,
  type ShareSettingName,
} from '@midpath/core';
import { BackendError, isOutcomeUnknown, useServices } from '@/services';
import { selectRow, useAccount, useAppStore, useIsOnline } from '@/store';
import {
  confirmChanges,
  listStoredChanges,
  storeChange,
  type UnconfirmedChange,
} from './unconfirmedChanges';

/** A function keeps running for this long, even after the phone has stopped waiting. */
const DEFAULT_FUNCTION_TIMEOUT_MS = MINUTE_MS;

interface GrantChange extends Pick<
  UnconfirmedChange,
  'providerId' | 'providerName' | 'settingNames'
> {
  functionTimeoutMs?: number;
}

type SendGrantChange = (change: GrantChange, sendRequest: () => Promise<unknown>) => Promise<void>;

/**
 * Returns a function that sends a request which changes what a provider can read. The app shows
 * that access as not confirmed until it has read the outcome. It rejects with the request's error.
 */
export function useGrantChange(): SendGrantChange {
  const account = useAccount();
  const store = useAppStore();
  const isOnline = useIsOnline();

  return async ({ providerId, providerName, settingNames, functionTimeoutMs }, sendRequest) => {
    if (!isOnline) throw new BackendError('offline');
    const earlierChange = listStoredChanges(account).find(
      (stored) => stored.providerId === providerId,
    );
    const change: UnconfirmedChange = {
      providerId,
      providerName,
      settingNames: [...new Set([...(earlierChange?.settingNames ?? []), ...settingNames])],
      grantUpdatedAt: selectRow(store.getState(), 'shareGrants', providerId)?.updatedAt ?? null,
      deadline: account.getServerNow() + (functionTimeoutMs ?? DEFAULT_FUNCTION_TIMEOUT_MS),
      isSending: true,
    };
    // Once the server has answered, only an earlier request can still commit.
    const answeredChange = { ...change, deadline: earlierChange?.deadline ?? 0 };

    await storeChange(account, change);
    try {
      await sendRequest();
    } catch (error) {
      const failedChange = isOutcomeUnknown(error) ? change : answeredChange;
      await storeChange(account, { ...failedChange, isSending: false });
      throw error;
    }
    await storeChange(account, answeredChange);
    await confirmChanges(account);
    if (listStoredChanges(account).includes(answeredChange))
      await storeChange(account, { ...answeredChange, isSending: false });
  };
}

export function useSettingChange(
  grant: ShareGrant,
): (name: ShareSettingName, isOn: boolean) => Promise<void> {
  const { backend } = useServices();
  const sendChange = useGrantChange();
  return (name, isOn) => {
    const settingNames = name === 'live' ? [name, ...listEnabledScopes(grant)] : [name];
    return sendChange({ ...grant, settingNames }, () =>
      backend.callFunction('changeShareSetting', { providerId: grant.providerId, name, isOn }),
    );
  };
}
