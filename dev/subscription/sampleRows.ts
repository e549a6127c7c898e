import { DAY_MS, SINGLETON_ROW_ID } from '@midpath/core';
import { buildSeedRow, type SeedContext, type SeedRow } from '../sampleData/seedRow';

export function buildSampleEntitlementRows(
  context: SeedContext,
  subscription: 'active' | 'expired',
): SeedRow[] {
  const active = subscription === 'active';
  const expiresAt = context.now + (active ? 90 : -10) * DAY_MS;
  return [
    buildSeedRow(context, 'entitlements', SINGLETON_ROW_ID, {
      plan: 'sixMonth',
      active,
      expiresAt,
      willRenew: active,
      store: 'appStore',
    }),
  ];
}
