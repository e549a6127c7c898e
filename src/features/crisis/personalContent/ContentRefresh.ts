import { useRefresh } from '@/hooks';

const COLLECTIONS = [
  'safetyPlanItems',
  'crisisItems',
  'pinnedWorksheets',
  'journalEntries',
] as const;

/** A component, because `useRefresh` requires an account and Crisis does not. */
export function ContentRefresh(): null {
  useRefresh(COLLECTIONS);
  return null;
}
