import { getEntryAccess } from '../entryAccess';
import { DEFAULT_SHARE_SETTINGS, getGrantState } from '../grants';

const DATE = '2030-01-02';
const NOW = 100;
const GRANT = {
  ...DEFAULT_SHARE_SETTINGS,
  status: 'active',
  startDate: DATE,
  invite: null,
  sentAt: {},
};
const CARD = { scope: 'card', date: DATE, row: { createdAt: 10, updatedAt: 20 } };
const PENDING = { status: 'pending', invite: { expiresAt: NOW + 1 } };

function getAccess(overrides, { entry = CARD, hasEntitlement = true } = {}) {
  const grant = { ...GRANT, ...overrides };
  return getEntryAccess({ ...grant, state: getGrantState(grant, hasEntitlement, NOW) }, entry);
}

it.each([
  ['live', 'a live link', {}],
  ['unsent', 'no send', { live: false }],
  ['unsent', 'a send before the card existed', { live: false, sentAt: { card: 9 } }],
  ['unsent', 'a send of another scope', { live: false, sentAt: { journal: 30 } }],
  ['changedSinceSent', 'a send before the last edit', { live: false, sentAt: { card: 15 } }],
  ['sent', 'a send after the last edit', { live: false, sentAt: { card: 30 } }],
  ['summaries', 'only the analytics scope', { scopes: { analytics: true } }],
  ['pending', 'a valid invite', PENDING],
  ['pendingUnsent', 'a valid invite without a live link', { ...PENDING, live: false }],
  ['expired', 'an expired invite', { ...PENDING, invite: { expiresAt: NOW } }],
  [null, 'a revoked grant', { status: 'revoked' }],
  [null, 'a later start date', { startDate: '2030-01-03' }],
  [null, 'only the journal scope', { scopes: { journal: true } }],
])('returns %s for a card with %s', (expectedAccess, _description, overrides) => {
  expect(getAccess(overrides)).toBe(expectedAccess);
});

it('returns paused without an entitlement', () => {
  expect(getAccess({}, { hasEntitlement: false })).toBe('paused');
});

it('returns null for a journal entry with only the analytics scope', () => {
  const entry = { ...CARD, scope: 'journal' };

  expect(getAccess({ scopes: { analytics: true } }, { entry })).toBeNull();
});
