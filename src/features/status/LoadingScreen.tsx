import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Background, MessageScreen } from '@/components/layout';
import { EmptyState } from '@/components/ui';
import { useTheme } from '@/theme';

const SPINNER_DELAY_MS = 500;

/** Only the background during a normal launch. A slow one gets a spinner and the way to Crisis. */
export function LoadingScreen(): ReactElement {
  const { t } = useTranslation(['status', 'common']);
  const { colors } = useTheme();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isSlow) return <Background />;
  return (
    <MessageScreen>
      <EmptyState
        icon="leaf-outline"
        title={t('startup.loadingTitle')}
        message={t('startup.loadingMessage')}
      />
      <ActivityIndicator aria-label={t('common:loading')} color={colors.secondaryText} />
    </MessageScreen>
  );
}
