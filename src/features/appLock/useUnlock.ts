import { useTranslation } from 'react-i18next';
import { useRequest, type Request } from '@/hooks';
import { useServices } from '@/services';
import { updateSession, useAppDispatch } from '@/store';

/** `run` asks for biometrics or the passcode, and unlocks the app unless the user is refused. */
export function useUnlock(): Request<[]> {
  const { t } = useTranslation('appLock');
  const dispatch = useAppDispatch();
  const { deviceLock } = useServices();
  return useRequest(async () => {
    // Removing the phone's screen lock needs its passcode, and must not lock the owner out of their entries.
    if ((await deviceLock.authenticateUser(t('prompt'))) !== 'refused')
      dispatch(updateSession({ isLocked: false }));
  });
}
