import { getLocalDate } from '@midpath/core';
import { useServices } from '@/services';
import { useUser } from '@/store';

/** Returns the local date on which the account was created. */
export function useSignUpDate(): string {
  const { clock } = useServices();
  return getLocalDate(new Date(useUser().createdAt), clock.getTimeZone());
}
