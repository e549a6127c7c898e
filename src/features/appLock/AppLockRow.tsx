import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/ui';
import { useRequest, useSystemPrompt, useToast } from '@/hooks';
import { useServices } from '@/services';
import { selectLockDelayMs, useAccount, useAppSelector, useSessionManager } from '@/store';

/** The setting. Turning it on or off needs the same check as unlocking. */
export function AppLockRow(): ReactElement {
  const { t } = useTranslation(['appLock', 'common']);
  const { deviceLock } = useServices();
  const sessionManager = useSessionManager();
  const { uid } = useAccount();
  const runSystemPrompt = useSystemPrompt();
  const showToast = useToast();
  const isLockEnabled = useAppSelector(selectLockDelayMs) !== null;

  const change = useRequest(async (isEnabled: boolean) => {
    const result = await runSystemPrompt(() => deviceLock.authenticateUser(t('confirmPrompt')));
    if (result === 'unavailable' && isEnabled) showToast({ message: t('unavailable') });
    else if (result !== 'refused') await sessionManager.setLockDelay(uid, isEnabled ? 0 : null);
  });

  return (
    <SwitchRow
      icon="lock-closed-outline"
      title={t('setting')}
      subtitle={change.error ? t('common:saveFailed') : t('settingHint')}
      isOn={isLockEnabled}
      onChange={change.run}
    />
  );
}
