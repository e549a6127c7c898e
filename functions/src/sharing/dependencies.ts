import { defineString } from 'firebase-functions/params';
import type { Mailer } from '../shared/Mailer';
import { createNppesDirectory } from './createNppesDirectory';
import type { SharingDependencies } from './SharingContext';

const NPPES_API_URL = 'https://npiregistry.cms.hhs.gov/api/';
/** Shorter than the app's request timeout, so that the app can name the registry as the cause. */
const NPPES_TIMEOUT_MS = 8000;

export function createSharingDependencies(mailer: Mailer): SharingDependencies {
  const portalUrl = defineString('PORTAL_URL');
  return {
    mailer,
    providerDirectory: createNppesDirectory({ apiUrl: NPPES_API_URL, timeoutMs: NPPES_TIMEOUT_MS }),
    getPortalUrl: () => portalUrl.value(),
  };
}
