import { pushRegistrationSchema, pushTokenSchema } from '@midpath/core';
import { onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { parseRequest, requireActiveUser, type CallableFunctions } from '../shared/callables';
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
    registerPushDevice: onCall(async (request) => {
      const uid = await requireActiveUser(context.database, request);
      await registerPushDevice(context, uid, parseRequest(pushRegistrationSchema, request.data));
      return null;
    }),

    // A phone that signed out offline calls this later without a session. The token is the credential.
    unregisterPushDevice: onCall(async (request) => {
      const { token } = parseRequest(pushTokenSchema, request.data);
      await unregisterPushDevice(context.database, token);
      return null;
    }),

    sendDueNotifications: onSchedule(
      { schedule: 'every 1 minutes', timeoutSeconds: 300, secrets },
      () => sendDueNotifications(context, pushSender),
    ),
  };
}
