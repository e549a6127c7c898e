import { buildUpdateEdit } from '@midpath/core';
import { useEffect, useEffectEvent } from 'react';
import { useLifecycle } from '@/hooks';
import { useServices } from '@/services';
import { useAccount, useUser } from '@/store';

/**
 * Keeps `User.timezone`, which dates voice check-ins, equal to the zone of the phone in use.
 * It does not react to a pulled change, or two phones in different zones would overwrite each other forever.
 */
export function TimeZoneSync(): null {
  const { clock } = useServices();
  const account = useAccount();
  const user = useUser();

  function updateTimeZone(): void {
    const timezone = clock.getTimeZone();
    if (timezone !== user.timezone)
      void account.saveEdits([buildUpdateEdit('users', user, { timezone })]);
  }

  const updateOnMount = useEffectEvent(updateTimeZone);
  useEffect(() => updateOnMount(), []);
  useLifecycle((state) => state === 'active' && updateTimeZone());
  return null;
}
