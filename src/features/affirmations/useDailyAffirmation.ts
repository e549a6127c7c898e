import { selectAffirmation, type Affirmation } from '@midpath/core';
import { useToday } from '@/hooks';
import { useAccount } from '@/store';
import { AFFIRMATIONS } from '@content/affirmations';

export function useDailyAffirmation(): Affirmation {
  return selectAffirmation(AFFIRMATIONS, { uid: useAccount().uid, date: useToday() });
}
