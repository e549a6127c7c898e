import { defineSecret, defineString, projectID } from 'firebase-functions/params';
import { GoogleAuth } from 'google-auth-library';
import type { ReminderDependencies } from '.';
import { ApnsSender } from './ApnsSender';
import { createFcmSender } from './createFcmSender';

const apnsOrigin = defineString('APNS_ORIGIN', { default: 'https://api.push.apple.com' });
const apnsTopic = defineString('APNS_TOPIC', { default: 'app.midpath' });
const apnsTeamId = defineString('APNS_TEAM_ID');
const apnsKeyId = defineString('APNS_KEY_ID');
const apnsPrivateKey = defineSecret('APNS_PRIVATE_KEY');

export function createReminderDependencies(): ReminderDependencies {
  const googleAuth = new GoogleAuth({
    scopes: 'https://www.googleapis.com/auth/firebase.messaging',
  });
  const senders = {
    apns: new ApnsSender(() => ({
      origin: apnsOrigin.value(),
      bundleId: apnsTopic.value(),
      teamId: apnsTeamId.value(),
      keyId: apnsKeyId.value(),
      privateKey: apnsPrivateKey.value(),
    })),
    fcm: createFcmSender(async () => ({
      origin: 'https://fcm.googleapis.com',
      projectId: projectID.value(),
      accessToken: (await googleAuth.getAccessToken()) ?? '',
    })),
  };
  return {
    secrets: [apnsPrivateKey],
    pushSender: {
      sendNotification: (pushToken, occurrence) =>
        senders[pushToken.service].sendNotification(pushToken, occurrence),
    },
  };
}
