import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Background } from '@/components/layout';
import { OverlayVisibilityContext, VStack } from '@/components/ui';
import { useLifecycle } from '@/hooks';
import { useServices } from '@/services';
import { updateSession, useAppDispatch, useAppSelector } from '@/store';
import { LockArtwork } from './LockScreen';

/** Covers the app while it is locked or in the app switcher. The app stays mounted, so no draft is lost. */
export function AppLock({
  lockScreen,
  children,
}: {
  lockScreen: ReactNode;
  children: ReactNode;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { deviceLock, crashReporter } = useServices();
  const { isLockEnabled, isLocked } = useAppSelector((state) => state.session);
  const [isActive, setIsActive] = useState(true);
  const isCovered = isLockEnabled && !isActive;

  useLifecycle((state) => {
    setIsActive(state === 'active');
    if (state === 'background' && isLockEnabled) {
      // React Native's own Keyboard.dismiss does not close the journal editor's keyboard.
      void KeyboardController.dismiss();
      dispatch(updateSession({ isLocked: true }));
    }
  });

  useEffect(() => {
    deviceLock.setAppSwitcherProtection(isLockEnabled).catch(crashReporter.reportError);
  }, [crashReporter, deviceLock, isLockEnabled]);

  return (
    <VStack fill>
      <VStack fill aria-hidden={isLocked || isCovered}>
        <OverlayVisibilityContext value={!isLocked && !isCovered}>
          {children}
        </OverlayVisibilityContext>
      </VStack>
      {(isLocked || isCovered) && (
        <View style={StyleSheet.absoluteFill}>
          <Background>
            <VStack fill align="center" justify="center">
              <LockArtwork />
            </VStack>
          </Background>
        </View>
      )}
      {isLocked && <View style={StyleSheet.absoluteFill}>{lockScreen}</View>}
    </VStack>
  );
}
