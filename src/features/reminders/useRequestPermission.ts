import { useTranslation } from 'react-i18next';
import { useSystemPrompt, useToast } from '@/hooks';
import { useServices } from '@/services';

/**
 * Returns a function that shows the system's notification prompt, if the user has not answered it,
 * and explains a refusal. It never rejects.
 */
export function useRequestPermission(): () => Promise<void> {
  const { t } = useTranslation('reminders');
  const { push, links, crashReporter } = useServices();
  const runSystemPrompt = useSystemPrompt();
  const showToast = useToast();

  async function requestPermission(): Promise<void> {
    if (await runSystemPrompt(() => push.requestPermission())) return;
    showToast({
      message: t('permission.refused'),
      action: {
        label: t('permission.settings'),
        onPress: () => links.openSystemSettings().catch(crashReporter.reportError),
      },
    });
  }

  return () => requestPermission().catch(crashReporter.reportError);
}
