import type { ScreenDefinitions } from '@/hooks';
import { AffirmationsScreen } from './AffirmationsScreen';

export { AffirmationCard } from './AffirmationCard';

/** `affirmationId` names the affirmation of a tapped notification. */
export type AffirmationRoutes = { Affirmations: { affirmationId?: string } | undefined };

export const affirmationScreens: ScreenDefinitions<AffirmationRoutes> = {
  Affirmations: { getComponent: () => AffirmationsScreen },
};
