import { useEffect, useState } from 'react';
import { useAppNavigation } from './useAppNavigation';

/** `closeScreen` goes back after the next render, so that a guard disabled by `isClosing` does not block it. */
export function useCloseScreen(): { isClosing: boolean; closeScreen: () => void } {
  const navigation = useAppNavigation();
  const [isClosing, setIsClosing] = useState(false);
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);
  return { isClosing, closeScreen: () => setIsClosing(true) };
}
