import { createAccountFunctions } from './account';
import { createPageFunctions } from './pages';
import { createReminderFunctions, type ReminderDependencies } from './reminders';
import type { ServerContext } from './shared/ServerContext';
import { createSharingFunctions, type SharingDependencies } from './sharing';
import { createSignInFunctions, type SignInDependencies } from './signIn';
import { createSubscriptionFunctions, type SubscriptionDependencies } from './subscription';
import { createSyncFunctions } from './sync';
import { createVoiceFunctions, type VoiceDependencies } from './voice';

/** What each group of functions needs from outside. The dev entry passes fakes. */
export interface FunctionDependencies {
  signIn: SignInDependencies;
  subscription: SubscriptionDependencies;
  sharing: SharingDependencies;
  voice: VoiceDependencies;
  reminders: ReminderDependencies;
}

/** Returns every deployed function, by name. */
export function createFunctions(
  context: ServerContext,
  dependencies: FunctionDependencies,
): Record<string, unknown> {
  return {
    ...createSyncFunctions(context),
    ...createAccountFunctions(context),
    ...createSignInFunctions(context, dependencies.signIn),
    ...createPageFunctions(context, dependencies.signIn),
    ...createSubscriptionFunctions(context, dependencies.subscription),
    ...createSharingFunctions(context, dependencies.sharing),
    ...createVoiceFunctions(context, dependencies.voice),
    ...createReminderFunctions(context, dependencies.reminders),
  };
}
