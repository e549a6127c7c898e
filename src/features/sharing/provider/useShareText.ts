import { Platform } from 'react-native';
import { useRequest, useSystemPrompt, type Request } from '@/hooks';
import { useServices } from '@/services';

/** How long Android can take to open its share sheet. */
const SHEET_OPEN_TIMEOUT_MS = 2000;

/** `run` opens the share sheet without triggering the app lock. */
export function useShareText(): Request<[string]> {
  const { links } = useServices();
  const runSystemPrompt = useSystemPrompt();
  return useRequest((message: string) => {
    // On Android, `shareText` resolves before the sheet opens and the app is reported as having left.
    if (Platform.OS === 'android')
      void runSystemPrompt(
        () => new Promise((resolve) => setTimeout(resolve, SHEET_OPEN_TIMEOUT_MS)),
      );
    return links.shareText(message);
  });
}
