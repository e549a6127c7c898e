import { defineSecret, defineString } from 'firebase-functions/params';
import { GoogleAuth } from 'google-auth-library';
import { createAppStoreVerifier } from './createAppStoreVerifier';
import { createGooglePlayVerifier } from './createGooglePlayVerifier';
import type { SubscriptionDependencies } from './SubscriptionContext';

const appStoreBundleId = defineString('APP_STORE_BUNDLE_ID');
const appStoreIssuerId = defineString('APP_STORE_ISSUER_ID');
const appStoreKeyId = defineString('APP_STORE_KEY_ID');
const appStorePrivateKey = defineSecret('APP_STORE_PRIVATE_KEY');
const playPackageName = defineString('PLAY_PACKAGE_NAME');

export function createSubscriptionDependencies(): SubscriptionDependencies {
  const googleAuth = new GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' });
  return {
    secrets: [appStorePrivateKey],
    verifiers: {
      appStore: createAppStoreVerifier(() => ({
        // App Review and TestFlight buy in the sandbox, from a production build.
        baseUrls: ['https://api.storekit.apple.com', 'https://api.storekit-sandbox.apple.com'],
        bundleId: appStoreBundleId.value(),
        issuerId: appStoreIssuerId.value(),
        keyId: appStoreKeyId.value(),
        privateKey: appStorePrivateKey.value(),
      })),
      googlePlay: createGooglePlayVerifier({
        baseUrl: 'https://androidpublisher.googleapis.com',
        getPackageName: () => playPackageName.value(),
        getAuthHeaders: () => googleAuth.getRequestHeaders(),
      }),
    },
  };
}
