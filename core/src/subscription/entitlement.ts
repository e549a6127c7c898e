/** Written by the server. The row id is `SINGLETON_ROW_ID`. */
export interface Entitlement {
  plan: 'none' | 'month' | 'sixMonth';
  active: boolean;
  expiresAt: number;
}

/** Offline, the last known entitlement holds until its `expiresAt`. */
export function isEntitled(entitlement: Entitlement | undefined, now: number): boolean {
  return entitlement !== undefined && entitlement.active && entitlement.expiresAt > now;
}
