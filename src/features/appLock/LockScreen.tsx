import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { MessageScreen } from '@/components/layout';
import { Artwork, BrandMark, Button, Title } from '@/components/ui';
import { useHardwareBack, useLifecycle } from '@/hooks';
import { useServices } from '@/services';
import { useUnlock } from './useUnlock';

export function LockArtwork(): ReactElement {
  return (
    <Artwork size={260}>
      <BrandMark width={138} />
    </Artwork>
  );
}

export function LockScreen(): ReactElement {
  const { t } = useTranslation('appLock');
  const { lifecycle } = useServices();
  const isFocused = useIsFocused();
  const hasPrompted = useRef(false);
  const unlock = useUnlock();

  // The prompt itself takes the app out of the foreground, so prompting on every return would loop.
  function promptOnce(): void {
    if (hasPrompted.current || !isFocused || lifecycle.getState() !== 'active') return;
    hasPrompted.current = true;
    void unlock.run();
  }

  const promptOnMount = useEffectEvent(promptOnce);
  useEffect(() => promptOnMount(), []);
  useLifecycle(promptOnce);
  // Otherwise the back button would reach the navigator underneath.
  useHardwareBack(true, () => BackHandler.exitApp());

  return (
    <MessageScreen
      actions={<Button icon="lock-open-outline" label={t('unlock')} onPress={() => unlock.run()} />}
    >
      <LockArtwork />
      <Title align="center">{t('title')}</Title>
    </MessageScreen>
  );
}
