import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useAppNavigation } from './useAppNavigation';

interface BlockedNavigation {
  resumeNavigation: () => void;
  cancelNavigation: () => void;
}

/**
 * While `isEnabled`, blocks whatever would remove the screen: Back, a gesture, a notification or a
 * link. Returns the blocked navigation, or null if there is none.
 */
export function useLeaveGuard(isEnabled: boolean, onBlock?: () => void): BlockedNavigation | null {
  const navigation = useAppNavigation();
  const [action, setAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => {
    onBlock?.();
    setAction(data.action);
  });
  return (
    action && {
      resumeNavigation: () => navigation.dispatch(action),
      cancelNavigation: () => setAction(null),
    }
  );
}
