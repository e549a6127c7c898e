import { listEnabledScopes, type ShareSettings } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/hooks';
import { useExistingEntries } from '../changes/useExistingEntries';
import { Footnote } from '../Footnote';

/** A new grant starts today, so it covers what the user has already written today. */
export function TodayEntriesNotice({ settings }: { settings: ShareSettings }): ReactElement | null {
  const { t } = useTranslation('sharing');
  const { counts } = useExistingEntries(listEnabledScopes(settings), useToday());
  if (counts.length === 0) return null;
  return <Footnote>{t('confirm.existing', { counts: counts.join(', ') })}</Footnote>;
}
