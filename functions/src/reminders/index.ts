import { pushRegistrationSchema, pushTokenSchema } from '@midpath/core';
import { onSchedule } from 'firebase-functions/scheduler';
import { requireActiveUser, type CallableFunctions } from '../shared/callables';
import { allowAnyCaller, defineCallable } from '../shared/defineCallable';
import type { Secrets, ServerContext } from '../shared/ServerContext';
import { registerPushDevice, unregisterPushDevice } from './pushDevices';
import type { PushSender } from './PushSender';
import { sendDueNotifications } from './sendDueNotifications';

export interface ReminderDependencies {
  pushSender: PushSender;
  secrets: Secrets;
}

export function createReminderFunctions(
  context: ServerContext,
  { pushSender, secrets }: ReminderDependencies,
): CallableFunctions<'registerPushDevice' | 'unregisterPushDevice'> {
  return {
    registerPushDevice: defineCallable(context, {
      authorize: requireActiveUser,
      schema: pushRegistrationSchema,
      handleRequest: async (_context, uid, registration) => {
        await registerPushDevice(context, uid, registration);
        return null;
      },
    }),

    // A phone that signed out offline calls this later without a session. The token is the credential.
    unregisterPushDevice: defineCallable(context, {
      authorize: allowAnyCaller,
      schema: pushTokenSchema,
      handleRequest: async ({ database }, _caller, { token }) => {
        await unregisterPushDevice(database, token);
        return null;
      },
    }),

    sendDueNotifications: onSchedule(
      { schedule: 'every 1 minutes', timeoutSeconds: 300, secrets },
      () => sendDueNotifications(context, pushSender),
    ),
  };
}
