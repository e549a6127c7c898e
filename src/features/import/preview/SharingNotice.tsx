import { countSharedDays, type ImportItem } from '@midpath/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useAccount, useIsOnline, useRows } from '@/store';
import { getCountValues } from '../getCountValues';

/** Another phone can have added a provider, so "no provider" is stated only after a pull. */
function useGrantsStatus(): 'checking' | 'current' | 'unknown' {
  const account = useAccount();
  const isOnline = useIsOnline();
  const [isPulled, setIsPulled] = useState<boolean | null>(null);
  useEffect(() => void account.syncNow(['shareGrants']).then(setIsPulled), [account, isOnline]);
  if (isPulled === null) return 'checking';
  return isPulled ? 'current' : 'unknown';
}

/** Says which providers could see any of the imported days. */
export function SharingNotice({ items }: { items: readonly ImportItem[] }): ReactElement {
  const { t } = useTranslation('dataImport');
  const status = useGrantsStatus();
  const sentences = useRows('shareGrants').flatMap((grant) => {
    const dayCount = countSharedDays(items, grant);
    if (dayCount === 0) return [];
    const isImmediate = grant.status === 'active' && grant.live && !grant.isPaused;
    return t(isImmediate ? 'sharing.now' : 'sharing.later', {
      name: grant.providerName,
      ...getCountValues(dayCount),
    });
  });

  if (sentences.length > 0)
    return <Notice icon="eye-outline" title={t('sharing.title')} message={sentences.join(' ')} />;
  return (
    <Notice
      isStatic
      tone="neutral"
      icon={status === 'current' ? 'lock-closed-outline' : 'help-circle-outline'}
      message={t(`sharing.${status}`)}
    />
  );
}
