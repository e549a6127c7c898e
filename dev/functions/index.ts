import { createFunctions } from '../../functions/src/createFunctions';
import { createSmtpMailer } from '../../functions/src/shared/Mailer';
import { createServerContext } from '../../functions/src/shared/ServerContext';
import { getLocalAddress } from '../ports';
import { createDevReminderDependencies } from '../reminders/functionDependencies';
import { createDevSharingDependencies } from '../sharing/functionDependencies';
import { createDevSubscriptionDependencies } from '../subscription/functionDependencies';
import { createDevVoiceDependencies } from '../voice/functionDependencies';

const context = createServerContext();
const { host, ports } = getLocalAddress();
const mailer = createSmtpMailer(() => ({
  url: `smtp://${host}:${ports.smtp}`,
  from: 'Midpath <hello@midpath.test>',
}));

export = createFunctions(context, {
  signIn: { mailer, getHmacKey: () => 'development-only-key', secrets: [] },
  subscription: createDevSubscriptionDependencies(),
  sharing: createDevSharingDependencies(mailer),
  voice: createDevVoiceDependencies(),
  reminders: createDevReminderDependencies(),
});
