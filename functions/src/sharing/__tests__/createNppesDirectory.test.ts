import { once } from 'node:events';
import { createServer } from 'node:http';
import { providerSearchSchema } from '@midpath/core';
import { logger } from 'firebase-functions/logger';
import { createNppesDirectory } from '../createNppesDirectory';

const PERSON = {
  number: '0000000014',
  enumeration_type: 'NPI-1',
  basic: { first_name: 'SAMPLE', last_name: "O'THERAPIST-TEST", credential: 'LCSW' },
  addresses: [
    { address_purpose: 'MAILING', city: 'TACOMA', state: 'WA' },
    { address_purpose: 'LOCATION', city: 'SAN DIEGO', state: 'CA' },
  ],
  taxonomies: [
    { primary: false, desc: 'Case Manager' },
    { primary: true, desc: 'Social Worker, Clinical' },
  ],
};

const ORGANIZATION = {
  ...PERSON,
  number: 1234567893,
  enumeration_type: 'NPI-2',
  basic: { organization_name: "SAMPLE WOMEN'S DBT CLINIC, PLLC" },
};

let server;
let apiUrl;
let requestedParameters;
let sendResponse;

beforeEach(async () => {
  jest.spyOn(logger, 'warn').mockImplementation();
  server = createServer((request, response) => {
    requestedParameters = Object.fromEntries(new URL(request.url, apiUrl).searchParams);
    sendResponse(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  apiUrl = `http://127.0.0.1:${server.address().port}/api/`;
  respondWithRecords([]);
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

function respondWithJson(body) {
  sendResponse = (response) => response.end(JSON.stringify(body));
}

function respondWithRecords(results) {
  respondWithJson({ result_count: results.length, results });
}

function searchProviders(search = { kind: 'person', lastName: 'Sample' }, timeoutMs = 60_000) {
  const directory = createNppesDirectory({ apiUrl, timeoutMs });
  return directory.searchProviders(providerSearchSchema.validateSync(search));
}

it('searches for a person by name prefix, and omits empty terms', async () => {
  await searchProviders({ kind: 'person', lastName: 'Therapist', firstName: 'Sa', state: 'ca' });

  expect(requestedParameters).toEqual({
    version: '2.1',
    enumeration_type: 'NPI-1',
    first_name: 'sa*',
    last_name: 'therapist*',
    state: 'CA',
    limit: '26',
  });
});

it('keeps an ampersand inside an organization name', async () => {
  await searchProviders({ kind: 'organization', organizationName: 'Mind & Body' });

  expect(requestedParameters).toMatchObject({
    enumeration_type: 'NPI-2',
    organization_name: 'mind & body*',
  });
});

it('searches people and organizations by NPI', async () => {
  await searchProviders({ kind: 'npi', npi: '1234567893' });

  expect(requestedParameters).toEqual({ version: '2.1', number: '1234567893', limit: '26' });
});

it('describes a person by primary taxonomy and practice location', async () => {
  respondWithRecords([PERSON]);

  expect((await searchProviders()).providers).toEqual([
    {
      id: '0000000014',
      npi: '0000000014',
      name: "Sample O'Therapist-Test, LCSW",
      role: 'Social Worker, Clinical',
      location: 'San Diego, CA',
      isOrganization: false,
    },
  ]);
});

it.each([
  ['a secondary practice address', { city: ' Los  Angeles' }, 'Los Angeles, CA'],
  ['the mailing address', { city: 'tacoma' }, 'Tacoma, WA'],
  ['an address in the state', { state: 'WA' }, 'Tacoma, WA'],
  ['several addresses', { state: 'CA' }, 'San Diego, CA'],
  ['no address', { city: 'Boise' }, 'San Diego, CA'],
])('shows the right location when the search matches %s', async (_description, terms, location) => {
  respondWithRecords([{ ...PERSON, practiceLocations: [{ city: 'LOS ANGELES', state: 'CA' }] }]);

  const { providers } = await searchProviders({ kind: 'person', lastName: 'Sample', ...terms });

  expect(providers).toMatchObject([{ location }]);
});

it('describes an organization whose number is not a string', async () => {
  respondWithRecords([ORGANIZATION]);

  expect((await searchProviders()).providers).toMatchObject([
    { npi: '1234567893', name: "Sample Women's DBT Clinic, PLLC", isOrganization: true },
  ]);
});

it('omits placeholders and missing values', async () => {
  const basic = { first_name: 'SAMPLE', last_name: 'THERAPIST', credential: '--' };
  const taxonomies = [{ primary: true, desc: null }];
  respondWithRecords([{ ...PERSON, basic, taxonomies, addresses: [] }]);

  expect((await searchProviders()).providers).toMatchObject([
    { name: 'Sample Therapist', role: '', location: '' },
  ]);
});

it('returns an empty list when nothing matches', async () => {
  expect(await searchProviders()).toEqual({ providers: [], hasMore: false });
});

it('returns 25 results and reports that more exist', async () => {
  respondWithRecords(Array(26).fill(PERSON));

  const { providers, hasMore } = await searchProviders();

  expect([providers.length, hasMore]).toEqual([25, true]);
});

it('reports errors that arrive with HTTP 200 as a refused search', async () => {
  respondWithJson({ Errors: [{ field: 'state', number: '07', description: 'Invalid state' }] });

  await expect(searchProviders()).rejects.toHaveProperty('details.reason', 'searchRefused');
});

it.each([
  ['HTTP 503', (response) => response.writeHead(503).end()],
  ['a maintenance page', (response) => response.end('<html>Back soon</html>')],
  ['JSON without results', (response) => response.end('{}')],
  ['a closed connection', (response) => response.destroy()],
])('reports %s as an outage', async (_description, respond) => {
  sendResponse = respond;

  await expect(searchProviders()).rejects.toHaveProperty('details.reason', 'directoryUnavailable');
});

it('reports a timeout as an outage', async () => {
  sendResponse = () => {};

  await expect(searchProviders(undefined, 50)).rejects.toHaveProperty(
    'details.reason',
    'directoryUnavailable',
  );
});
