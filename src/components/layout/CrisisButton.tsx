import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/hooks';
import { spacing } from '@/theme';
import { Button } from '../ui';

/** The header button. */
export const CrisisButton = memo(function CrisisButton(): ReactElement {
  const { t } = useTranslation('common');
  const navigation = useAppNavigation();
  return (
    <Button
      isCompact
      variant="card"
      tone="danger"
      icon="help-buoy-outline"
      label={t('crisis')}
      style={{ gap: spacing.xs + 2, paddingHorizontal: spacing.md }}
      onPress={() => navigation.navigate('Crisis')}
    />
  );
});

/** The full-width button, for screens without a header. */
export function HelpNowButton(): ReactElement {
  const { t } = useTranslation('common');
  const navigation = useAppNavigation();
  return (
    <Button
      variant="card"
      tone="danger"
      icon="help-buoy-outline"
      label={t('helpNow')}
      onPress={() => navigation.navigate('Crisis')}
    />
  );
}
