import { useNavigationContainerRef, type NavigationState } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { LockScreen } from '@/features/appLock';
import type { AppRoutes } from '@/hooks';
import { PublicNavigator } from './PublicNavigator';
import { navigationRef } from './RootNavigator';

const CRISIS_STATE = { routes: [{ name: 'Home' }, { name: 'Crisis' }] };

/** The lock screen's stack. A crisis link opens Crisis in it, and Crisis stays open after unlocking. */
export function LockNavigator({ crisisLinkCount }: { crisisLinkCount: number }): ReactElement {
  const lockNavigation = useNavigationContainerRef<AppRoutes>();
  // Starting on Crisis keeps the lock screen from prompting over it.
  const [startsOnCrisis] = useState(crisisLinkCount > 0);
  const isCrisisOpen = useRef(startsOnCrisis);

  function handleStateChange(state: NavigationState | undefined): void {
    isCrisisOpen.current = state?.routes.some(({ name }) => name === 'Crisis') ?? false;
  }

  useEffect(() => {
    if (crisisLinkCount > 0) lockNavigation.navigate('Crisis', undefined, { pop: true });
  }, [crisisLinkCount, lockNavigation]);

  // Unlocking unmounts this navigator.
  useEffect(
    () => () => {
      if (isCrisisOpen.current && navigationRef.isReady()) navigationRef.navigate('Crisis');
    },
    [],
  );

  return (
    <PublicNavigator
      ref={lockNavigation}
      initialState={startsOnCrisis ? CRISIS_STATE : undefined}
      onStateChange={handleStateChange}
    >
      <LockScreen />
    </PublicNavigator>
  );
}
