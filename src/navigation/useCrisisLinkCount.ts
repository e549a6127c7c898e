import { useEffect, useState } from 'react';
import { useLifecycle } from '@/hooks';
import { useServices } from '@/services';

const CRISIS_URL_PATTERN = /^midpath:\/\/\/?crisis\/?(\?|$)/;

/**
 * Counts the crisis links since the app was last in the background. The link can arrive before the
 * app locks, so the lock's navigator cannot listen for it itself.
 */
export function useCrisisLinkCount(): number {
  const { links } = useServices();
  const [linkCount, setLinkCount] = useState(0);

  useEffect(
    () =>
      links.observeIncomingUrls((url) => {
        if (CRISIS_URL_PATTERN.test(url)) setLinkCount((count) => count + 1);
      }),
    [links],
  );
  useLifecycle((state) => {
    if (state === 'background') setLinkCount(0);
  });

  return linkCount;
}
