import {
  addDays,
  DEFAULT_SHARE_SETTINGS,
  type ProviderProfile,
  type RowFields,
} from '@midpath/core';
import { buildSeedRow, type SeedContext, type SeedRow } from '../sampleData/seedRow';

/** Builds an active grant with the default settings that started 30 days ago. */
export function buildSampleGrantRow(
  context: SeedContext,
  provider: ProviderProfile,
  overrides: Partial<RowFields<'shareGrants'>> = {},
): SeedRow {
  return buildSeedRow(context, 'shareGrants', provider.id, {
    ...DEFAULT_SHARE_SETTINGS,
    providerId: provider.id,
    providerName: provider.name,
    providerRole: provider.role,
    clientName: 'Sample Client',
    status: 'active',
    isPaused: false,
    startDate: addDays(context.today, -30),
    invite: null,
    sentAt: {},
    ...overrides,
  });
}
