import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { joinProviderNames } from '../grantText';
import type { UnconfirmedChange } from './unconfirmedChanges';

/** A change that is still being sent shows its progress on its own control. */
export function UnconfirmedNotice({
  changes,
}: {
  changes: UnconfirmedChange[];
}): ReactElement | null {
  const { t } = useTranslation('sharing');
  const stalledChanges = changes.filter(({ isSending }) => !isSending);
  if (stalledChanges.length === 0) return null;
  return (
    <Notice
      tone="accent"
      icon="help-circle-outline"
      title={t('unconfirmed.title')}
      message={t('unconfirmed.message', { names: joinProviderNames(stalledChanges) })}
    />
  );
}
