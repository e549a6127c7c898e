import type { BaseRow } from '../rows/row';

export const SHARE_SCOPES = ['card', 'journal', 'assessments', 'analytics'] as const;

export type ShareScope = (typeof SHARE_SCOPES)[number];

/**
 * What a client is shown of a provider. `id` is the NPI if there is one, so that a grant can name a
 * provider from the registry before that provider has a portal account.
 */
export interface ProviderProfile {
  id: string;
  name: string;
  role: string;
  npi: string | null;
}

export interface Provider extends ProviderProfile {
  portalAccountId: string | null;
}

/** The choices that a client makes for one provider. */
export interface ShareSettings {
  scopes: Record<ShareScope, boolean>;
  live: boolean;
}

/** A client's invite to a provider from the registry. Only that provider can use `code`. */
export interface ClientInvite {
  code: string;
  expiresAt: number;
  /** The whole text of the invite. The server writes it, and it contains nothing that a user typed. */
  message: string;
}

export type GrantEndReason = 'stopped' | 'inviteCancelled' | 'providerDeleted';

/** Written by the server. The row id is `providerId`. */
export interface ShareGrant extends BaseRow, ShareSettings {
  providerId: string;
  providerName: string;
  providerRole: string;
  /** The name under which the portal lists this client. */
  clientName: string;
  status: 'pending' | 'active' | 'revoked';
  /** Why the grant was revoked, where that is recorded. */
  endReason: GrantEndReason | null;
  /** Tells the portal that the client's subscription has ended. */
  isPaused: boolean;
  /** The client's local date when the grant was made. Nothing dated earlier is shared. */
  startDate: string;
  /** Null unless `status` is `pending`. */
  invite: ClientInvite | null;
  /** When "Send now" last copied each scope. The copies of an absent scope are unreadable. */
  sentAt: Partial<Record<ShareScope, number>>;
}
