import { selectUser, type RootState } from '@/store';

export type AppPhase =
  'loading' | 'readFailed' | 'signedOut' | 'firstSync' | 'onboarding' | 'ready';

/** The hydration guard: it decides what the app may show, from the session and the stored rows. */
export function selectAppPhase(state: RootState): AppPhase {
  const { session, account } = state;
  if (session.status === 'failed' || account.loadStatus === 'failed') return 'readFailed';
  if (session.status === 'signedOut') return 'signedOut';
  if (session.status === 'starting' || account.loadStatus === 'loading') return 'loading';
  const user = selectUser(state);
  if (!user || !account.hasConfiguration) return 'firstSync';
  return user.onboardingDone ? 'ready' : 'onboarding';
}
