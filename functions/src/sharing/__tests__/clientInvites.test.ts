import { DAY_MS, formatInviteCode } from '@midpath/core';
import { logger } from 'firebase-functions/logger';
import { SAMPLE_PSYCHIATRIST } from '@dev/sharing/sampleProviders';
import {
  acceptClientInvite,
  createClientInvite,
  mailClientInvite,
  renewClientInvite,
} from '../clientInvites';
import { revokeGrant } from '../revokeGrant';
import {
  createSharingFixture,
  expectRefusal,
  GRANT_DETAILS,
  GRANT_REQUEST,
  PROVIDER,
  TODAY,
  UID,
} from './sharingFixture';

const EMAIL = 'provider@example.test';

async function createInvite() {
  const fixture = await createSharingFixture();
  const { server, readGrant } = fixture;
  await createClientInvite(server, UID, { ...GRANT_DETAILS, npi: PROVIDER.npi });
  const { code } = (await readGrant()).invite;
  return {
    ...fixture,
    code,
    acceptInvite: (provider = PROVIDER) => acceptClientInvite(server, provider, { code }),
    mailInvite: () => mailClientInvite(server, UID, { ...GRANT_REQUEST, email: EMAIL }),
  };
}

it('creates a pending grant with the name from the registry', async () => {
  const { readGrant } = await createInvite();

  expect(await readGrant()).toMatchObject({ status: 'pending', providerName: PROVIDER.name });
});

it('refuses an NPI that the registry does not list', async () => {
  const { server } = await createSharingFixture();

  const request = createClientInvite(server, UID, { ...GRANT_DETAILS, npi: '1234567893' });

  await expectRefusal(request, 'unknownProvider');
});

it('activates the grant from the date of the invite when the provider accepts', async () => {
  const { acceptInvite, readGrant, clock } = await createInvite();
  clock.now += 3 * DAY_MS;

  await acceptInvite();

  expect(await readGrant()).toMatchObject({ status: 'active', startDate: TODAY, invite: null });
});

it.each([
  ['was accepted', ({ acceptInvite }) => acceptInvite()],
  ['expired', ({ clock }) => (clock.now += 14 * DAY_MS)],
  ['was cancelled', ({ server }) => revokeGrant(server, UID, GRANT_REQUEST)],
  ['was renewed', ({ server }) => renewClientInvite(server, UID, GRANT_REQUEST)],
])('refuses the code of an invite that %s', async (_description, invalidateCode) => {
  const fixture = await createInvite();
  await invalidateCode(fixture);

  await expectRefusal(fixture.acceptInvite(), 'invalidCode');
});

it('refuses a provider with another NPI', async () => {
  const { acceptInvite } = await createInvite();

  await expectRefusal(acceptInvite(SAMPLE_PSYCHIATRIST), 'invalidCode');
});

it('accepts the new code of an expired invite that was renewed', async () => {
  const { server, clock, readGrant } = await createInvite();
  clock.now += 20 * DAY_MS;
  await renewClientInvite(server, UID, GRANT_REQUEST);

  const { code } = (await readGrant()).invite;

  expect(await acceptClientInvite(server, PROVIDER, { code })).toEqual({ clientId: UID });
});

it('does not renew a cancelled invite', async () => {
  const { server } = await createInvite();
  await revokeGrant(server, UID, GRANT_REQUEST);

  await expectRefusal(renewClientInvite(server, UID, GRANT_REQUEST), 'grantChanged');
});

it('mails the code with no text that the client typed', async () => {
  const { server, code, mailInvite } = await createInvite();

  await mailInvite();

  const [[mail]] = server.mailer.sendMail.mock.calls;
  expect(mail).toMatchObject({ to: EMAIL, text: expect.stringContaining(formatInviteCode(code)) });
  expect(JSON.stringify(mail)).not.toContain(GRANT_DETAILS.clientName);
});

it('refuses a sixth mail in one day', async () => {
  const { mailInvite } = await createInvite();
  for (let count = 0; count < 5; count += 1) await mailInvite();

  await expectRefusal(mailInvite(), 'rateLimited');
});

it('does not count a refused mail towards the daily limit', async () => {
  jest.spyOn(logger, 'error').mockImplementation();
  const { server, mailInvite } = await createInvite();
  server.mailer.sendMail.mockRejectedValue({ code: 'EENVELOPE' });
  for (let count = 0; count < 5; count += 1) await expectRefusal(mailInvite(), 'mailFailed');
  server.mailer.sendMail.mockResolvedValue();

  await expect(mailInvite()).resolves.toBeNull();
});

it('reports a mail that the SMTP server refuses', async () => {
  const { server, mailInvite } = await createInvite();
  jest.spyOn(logger, 'error').mockImplementation();
  server.mailer.sendMail.mockRejectedValue({ code: 'EENVELOPE' });

  await expectRefusal(mailInvite(), 'mailFailed');
});
