import { SHARE_SCOPES, type ShareGrant, type ShareScope, type ShareSettings } from './schemas';

/** Grants that are pending or active, per account. */
export const MAX_GRANT_COUNT = 20;

export const SHARE_SETTING_NAMES = ['live', ...SHARE_SCOPES] as const;

export type ShareSettingName = (typeof SHARE_SETTING_NAMES)[number];

export type GrantState = ShareGrant['status'] | 'paused' | 'expired';

export const DEFAULT_SHARE_SETTINGS: ShareSettings = {
  scopes: { card: true, journal: false, assessments: false, analytics: false },
  live: true,
};

/** Uses the entitlement and not `isPaused`, which follows the entitlement with a delay. */
export function getGrantState(grant: ShareGrant, hasEntitlement: boolean, now: number): GrantState {
  if (grant.invite && grant.invite.expiresAt <= now) return 'expired';
  return grant.status === 'active' && !hasEntitlement ? 'paused' : grant.status;
}

export function applyShareSetting(
  { scopes, live }: ShareSettings,
  name: ShareSettingName,
  isOn: boolean,
): ShareSettings {
  return name === 'live' ? { scopes, live: isOn } : { scopes: { ...scopes, [name]: isOn }, live };
}

export function listEnabledScopes({ scopes }: ShareSettings): ShareScope[] {
  return SHARE_SCOPES.filter((scope) => scopes[scope]);
}

/** True if "Send now" copies `scope` for this grant. Otherwise no copy of `scope` may remain. */
export function canHoldCopies(grant: ShareGrant, scope: ShareScope): boolean {
  return grant.status === 'active' && !grant.live && grant.scopes[scope];
}

export function getLastSentAt(grant: ShareGrant): number | null {
  const sendTimes = Object.values(grant.sentAt);
  return sendTimes.length > 0 ? Math.max(...sendTimes) : null;
}

/** True if the provider can read a row of `scope` and `date`, now or with no further change of settings. */
export function isCoveredByGrant(grant: ShareGrant, scope: ShareScope, date: string): boolean {
  return grant.status !== 'revoked' && grant.scopes[scope] && date >= grant.startDate;
}
