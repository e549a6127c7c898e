import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Background } from '@/components/layout';
import { VStack } from '@/components/ui';
import { useLifecycle } from '@/hooks';
import { useServices } from '@/services';
import { selectLockDelayMs, useAppSelector } from '@/store';
import { LockArtwork } from './LockScreen';
import { useAutoLock } from './useAutoLock';

/** Covers the app while it is locked or in the app switcher. The app stays mounted, so no draft is lost. */
export function AppLock({
  lockScreen,
  children,
}: {
  lockScreen: ReactNode;
  children: ReactNode;
}): ReactElement {
  const { deviceLock, documents, crashReporter } = useServices();
  const isLockEnabled = useAppSelector(selectLockDelayMs) !== null;
  const isLocked = useAppSelector((state) => state.session.isLocked);
  const [isActive, setIsActive] = useState(true);
  const isCovered = isLockEnabled && !isActive;

  useAutoLock();
  useLifecycle((state) => setIsActive(state === 'active'));

  useEffect(() => {
    if (isLocked) documents.cancelPendingShare().catch(crashReporter.reportError);
  }, [crashReporter, documents, isLocked]);

  useEffect(() => {
    deviceLock.setAppSwitcherProtection(isLockEnabled).catch(crashReporter.reportError);
  }, [crashReporter, deviceLock, isLockEnabled]);

  return (
    <VStack fill>
      <VStack fill collapsable={false} aria-hidden={isLocked || isCovered}>
        {children}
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
