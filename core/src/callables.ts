import type { AccountCallables } from './account';
import type { ReminderCallables } from './reminders';
import type { SharingCallables } from './sharing';
import type { SubscriptionCallables } from './subscription';
import type { VoiceCallables } from './voice';

/** The request and response type of every callable function, by name. */
type Callables = AccountCallables &
  SubscriptionCallables &
  SharingCallables &
  VoiceCallables &
  ReminderCallables;

export type CallableName = keyof Callables;
export type CallableRequest<Name extends CallableName> = Callables[Name]['request'];
export type CallableResponse<Name extends CallableName> = Callables[Name]['response'];

/** The `details` of a callable's expected error. The app chooses its message by `reason`. */
export interface CallableErrorDetails {
  reason: string;
  retryAfterMs?: number;
}
