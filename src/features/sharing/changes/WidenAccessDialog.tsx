import { listEnabledScopes, type ShareSettingName } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Notice, Skeleton } from '@/components/ui';
import { useToday } from '@/hooks';
import { formatStartDate } from '../grantText';
import type { GrantWithState } from '../useGrants';
import { describeChangeFailure } from './ChangeFailureDialog';
import { useExistingEntries } from './useExistingEntries';
import { useSettingChange } from './useGrantChange';

const SKELETON_HEIGHTS = [76];

interface WidenAccessDialogProps {
  grant: GrantWithState;
  /** The setting to turn on. */
  name: ShareSettingName;
  onClose: () => void;
}

/** Turning a setting on also shares what was written while it was off, so this says how much that is. */
export function WidenAccessDialog({ grant, name, onClose }: WidenAccessDialogProps): ReactElement {
  const { t } = useTranslation('sharing');
  const date = formatStartDate(grant, useToday());
  const changeSetting = useSettingChange(grant);
  const scopes = name === 'live' ? listEnabledScopes(grant) : [name];
  const { status, counts } = useExistingEntries(scopes, grant.startDate);
  const liveTiming = grant.state === 'active' ? 'now' : 'onAccept';
  const timing = grant.live || name === 'live' ? liveTiming : 'onSend';

  return (
    <ConfirmDialog
      title={t(`widen.titles.${name}`)}
      message={t(`widen.timings.${timing}`, { name: grant.providerName })}
      confirmLabel={t('widen.confirm')}
      closeLabel={t('widen.decline')}
      tone="neutral"
      isConfirmDisabled={status === 'loading'}
      describeError={describeChangeFailure}
      onConfirm={() => changeSetting(name, true)}
      onClose={onClose}
    >
      {status === 'loading' ? (
        <Skeleton cardHeights={SKELETON_HEIGHTS} />
      ) : (
        <Notice
          icon="eye-outline"
          title={status === 'ready' ? counts.join('\n') || t('existing.none') : t('existing.all')}
          message={t(name === 'analytics' ? 'widen.summaryRange' : 'widen.range', { date })}
        />
      )}
    </ConfirmDialog>
  );
}
