import { useSystemPrompt } from '@/hooks';
import { useServices } from '@/services';

/** Returns a function that shows the system's notification prompt, if the user has not answered it. */
export function useRequestPermission(): () => void {
  const { push, crashReporter } = useServices();
  const runSystemPrompt = useSystemPrompt();
  return () =>
    void runSystemPrompt(() => push.requestPermission()).catch(crashReporter.reportError);
}
