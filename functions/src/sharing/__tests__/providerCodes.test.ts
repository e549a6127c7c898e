import { DAY_MS, MAX_GRANT_COUNT } from '@midpath/core';
import { buildSampleGrantRow } from '@dev/sharing/sampleRows';
import { createProviderCode, lookUpProviderCode, redeemProviderCode } from '../providerCodes';
import {
  createSharingFixture,
  expectRefusal,
  GRANT_DETAILS,
  PROFILE,
  PROVIDER,
  TODAY,
  UID,
} from './sharingFixture';

async function issueCode(options) {
  const fixture = await createSharingFixture(options);
  const code = (await createProviderCode(fixture.server, PROVIDER)).code.replace('-', '');
  return {
    ...fixture,
    code,
    lookUpCode: () => lookUpProviderCode(fixture.server, UID, { code }),
    redeemCode: () => redeemProviderCode(fixture.server, UID, { ...GRANT_DETAILS, code }),
  };
}

it('returns the issuer of a code without making a grant', async () => {
  const { lookUpCode, readGrant } = await issueCode();

  expect(await lookUpCode()).toEqual(PROFILE);
  expect(await readGrant()).toBeUndefined();
});

it('starts an active grant on the client’s local date', async () => {
  const { redeemCode, readGrant } = await issueCode();

  await redeemCode();

  expect(await readGrant()).toMatchObject({ status: 'active', startDate: TODAY });
});

it('stores only a hash of the code', async () => {
  const { server, code } = await issueCode();

  const [document] = (await server.database.collection('providerCodes').get()).docs;

  expect(JSON.stringify([document.id, document.data()])).not.toContain(code);
});

it('refuses a code that was used', async () => {
  const { redeemCode, lookUpCode } = await issueCode();
  await redeemCode();

  await expectRefusal(lookUpCode(), 'invalidCode');
});

it('refuses a code after 14 days', async () => {
  const { redeemCode, clock } = await issueCode();
  clock.now += 14 * DAY_MS;

  await expectRefusal(redeemCode(), 'invalidCode');
});

it('refuses the code of a provider whose role was withdrawn', async () => {
  const { redeemCode, server } = await issueCode();
  await server.database.doc(`providers/${PROVIDER.id}`).update({ portalAccountId: null });

  await expectRefusal(redeemCode(), 'invalidCode');
});

it('refuses even a valid code after 30 attempts in an hour', async () => {
  const { server, lookUpCode } = await issueCode();
  for (let attempt = 0; attempt < 30; attempt += 1)
    await expectRefusal(lookUpProviderCode(server, UID, { code: '0000000000' }), 'invalidCode');

  await expectRefusal(lookUpCode(), 'rateLimited');
});

it('keeps the code unused when the client has no entitlement', async () => {
  const { redeemCode, lookUpCode } = await issueCode({ subscription: 'expired' });

  await expectRefusal(redeemCode(), 'notEntitled');

  expect(await lookUpCode()).toEqual(PROFILE);
});

it('refuses a second grant to an active provider', async () => {
  const { redeemCode } = await issueCode({ grant: {} });

  await expectRefusal(redeemCode(), 'alreadyAdded');
});

it('gives a provider who is added again after a revoke a new start date', async () => {
  const { redeemCode, readGrant } = await issueCode({
    grant: { status: 'revoked', startDate: '2025-01-01' },
  });

  await redeemCode();

  expect(await readGrant()).toMatchObject({ status: 'active', startDate: TODAY });
});

it('refuses a grant past the limit', async () => {
  const { redeemCode } = await issueCode({
    buildExtraRows: (context) =>
      Array.from({ length: MAX_GRANT_COUNT }, (_, index) =>
        buildSampleGrantRow(context, { ...PROFILE, id: `provider-${index}` }),
      ),
  });

  await expectRefusal(redeemCode(), 'tooManyGrants');
});
