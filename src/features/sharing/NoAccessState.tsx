import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, type ButtonProps } from '@/components/ui';
import type { sharing } from '@/i18n/en/sharing';

/** Says why a provider sees nothing, or that this phone does not know what they see. */
export function NoAccessState({
  cause,
  action,
}: {
  cause: keyof typeof sharing.noAccess;
  action?: ButtonProps;
}): ReactElement {
  const { t } = useTranslation('sharing');
  return (
    <EmptyState
      icon={cause === 'unconfirmed' ? 'help-circle-outline' : 'lock-closed-outline'}
      palette="dusk"
      action={action}
      {...t(`noAccess.${cause}`, { returnObjects: true })}
    />
  );
}
