import { MINUTE_MS } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Notice, OptionRow, Sheet, Text, VStack } from '@/components/ui';
import { useRequest, useSystemPrompt } from '@/hooks';
import { useServices } from '@/services';
import { useAccount, useSessionManager } from '@/store';

const LOCK_DELAYS_MS = [0, MINUTE_MS, 5 * MINUTE_MS];

/** A longer delay weakens the lock, so choosing one needs the same check as unlocking. */
export function LockDelayRow({ currentDelayMs }: { currentDelayMs: number }): ReactElement {
  const { t } = useTranslation(['appLock', 'common']);
  const { deviceLock } = useServices();
  const sessionManager = useSessionManager();
  const { uid } = useAccount();
  const runSystemPrompt = useSystemPrompt();
  const [isChoosing, setIsChoosing] = useState(false);

  const change = useRequest(async (delayMs: number) => {
    if (delayMs > currentDelayMs) {
      const result = await runSystemPrompt(() => deviceLock.authenticateUser(t('confirmPrompt')));
      if (result === 'refused') return;
    }
    await sessionManager.setLockDelay(uid, delayMs);
    setIsChoosing(false);
  });

  function formatDelay(delayMs: number): string {
    return delayMs === 0 ? t('delay.none') : t('delay.minutes', { count: delayMs / MINUTE_MS });
  }

  return (
    <>
      <ListRow
        icon="timer-outline"
        title={t('delay.title')}
        value={formatDelay(currentDelayMs)}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet title={t('delay.title')} onClose={() => setIsChoosing(false)}>
          <Text tone="secondary">{t('delay.hint')}</Text>
          <VStack role="radiogroup" gap="sm">
            {LOCK_DELAYS_MS.map((delayMs) => (
              <OptionRow
                key={delayMs}
                label={formatDelay(delayMs)}
                isSelected={delayMs === currentDelayMs}
                onPress={() => change.run(delayMs)}
              />
            ))}
          </VStack>
          {change.error && <Notice tone="danger" message={t('common:saveFailed')} />}
        </Sheet>
      )}
    </>
  );
}
