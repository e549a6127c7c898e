import type { BaseRow } from '../rows/row';

export const SHARE_SCOPES = ['card', 'journal', 'assessments', 'analytics'] as const;

export type ShareScope = (typeof SHARE_SCOPES)[number];

export interface ShareGrant extends BaseRow {
  providerId: string;
  scopes: Record<ShareScope, boolean>;
  live: boolean;
  status: 'pending' | 'active' | 'revoked';
}
