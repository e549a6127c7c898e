import { useCallback, useEffect, useState } from 'react';
import { useLifecycle } from '@/hooks';
import { useServices } from '@/services';
import type { NotificationPermission } from '@/services/push/Push';

/** Returns null until the permission is known. It is read again on return from the system settings. */
export function useNotificationPermission(): NotificationPermission | null {
  const { notificationCenter, crashReporter } = useServices();
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  const readPermission = useCallback(() => {
    notificationCenter.getPermission().then(setPermission, crashReporter.reportError);
  }, [crashReporter, notificationCenter]);

  useEffect(() => {
    readPermission();
    return notificationCenter.observePermissionRequests(readPermission);
  }, [notificationCenter, readPermission]);

  useLifecycle((state) => {
    if (state === 'active') readPermission();
  });

  return permission;
}
