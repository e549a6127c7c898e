import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';
import { createFunctions } from './createFunctions';
import { createReminderDependencies } from './reminders/dependencies';
import { createSmtpMailer } from './shared/Mailer';
import { createServerContext } from './shared/ServerContext';
import { createSharingDependencies } from './sharing/dependencies';
import { createSubscriptionDependencies } from './subscription/dependencies';
import { createVoiceDependencies } from './voice/dependencies';

// An instance serves up to 80 requests at once. The instance limit caps cost, and the CPU quota used.
setGlobalOptions({ memory: '512MiB', maxInstances: 10 });

const signInHmacKey = defineSecret('SIGN_IN_HMAC_KEY');
const smtpUrl = defineSecret('SMTP_URL');
const mailFrom = defineString('MAIL_FROM');

const mailer = createSmtpMailer(
  () => ({ url: smtpUrl.value(), from: mailFrom.value() }),
  [smtpUrl],
);

export = createFunctions(createServerContext(), {
  signIn: { mailer, getHmacKey: () => signInHmacKey.value(), secrets: [signInHmacKey] },
  subscription: createSubscriptionDependencies(),
  sharing: createSharingDependencies(mailer),
  voice: createVoiceDependencies(),
  reminders: createReminderDependencies(),
});
