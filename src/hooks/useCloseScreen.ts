import { useEffect, useState } from 'react';
import { useAppNavigation } from './useAppNavigation';

interface ScreenCloser {
  isClosing: boolean;
  /** Runs `navigate`, which defaults to going back. Only the first call has an effect. */
  closeScreen: (navigate?: () => void) => void;
}

/** Closes after the next render, so that a guard disabled by `isClosing` does not block the navigation. */
export function useCloseScreen(): ScreenCloser {
  const navigation = useAppNavigation();
  const [request, setRequest] = useState<{ navigate: () => void }>();
  useEffect(() => void request?.navigate(), [request]);
  return {
    isClosing: request !== undefined,
    closeScreen: (navigate = () => navigation.goBack()) =>
      setRequest((firstRequest) => firstRequest ?? { navigate }),
  };
}
