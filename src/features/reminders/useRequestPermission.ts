import { useServices } from '@/services';

/** Returns a function that shows the system's notification prompt, if the user has not answered it. */
export function useRequestPermission(): () => void {
  const { push, crashReporter } = useServices();
  return () => void push.requestPermission().catch(crashReporter.reportError);
}
