import { createIsolatedContext } from '@tests/support/serverContext';
import { createProvider } from '../support/createProvider';

const NPI = '0000000014';
const OPTIONS = { account: 'account-1', name: 'Sample Therapist', role: 'Therapist', npi: NPI };

let server;

beforeEach(async () => {
  server = createIsolatedContext();
  await server.auth.createUser({ uid: 'account-1' });
});

it('creates the provider under the NPI and gives the account its claim', async () => {
  await createProvider(server, { ...OPTIONS, npi: '000-000-0014' });

  const provider = await server.database.doc(`providers/${NPI}`).get();
  expect(provider.data()).toMatchObject({ npi: NPI, portalAccountId: 'account-1' });
  expect((await server.auth.getUser('account-1')).customClaims).toEqual({ providerId: NPI });
});

it('keeps the id of a provider without an NPI on a second run', async () => {
  const { id } = await createProvider(server, { ...OPTIONS, npi: undefined });

  const provider = await createProvider(server, { ...OPTIONS, npi: undefined, role: 'Coach' });

  expect(provider).toMatchObject({ id, npi: null, role: 'Coach' });
});

it('refuses to move a provider to another account', async () => {
  await createProvider(server, OPTIONS);
  await server.auth.createUser({ uid: 'account-2' });

  await expect(createProvider(server, { ...OPTIONS, account: 'account-2' })).rejects.toThrow(
    `Provider ${NPI} belongs to account account-1.`,
  );
});

it('refuses to make one account two providers', async () => {
  await createProvider(server, OPTIONS);

  await expect(createProvider(server, { ...OPTIONS, npi: '0000000022' })).rejects.toThrow(
    `is already provider ${NPI}`,
  );
});

it.each([
  [{ npi: '0000000015' }, '--npi must be ten digits that pass the Luhn check'],
  [{ name: undefined }, '--name is a required field'],
  [{ account: 'unknown' }, '--account unknown does not exist'],
])('names the option at fault in %j', async (overrides, message) => {
  await expect(createProvider(server, { ...OPTIONS, ...overrides })).rejects.toThrow(message);
});
