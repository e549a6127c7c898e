import { generateKeyPairSync, sign } from 'node:crypto';
import { DAY_MS } from '@midpath/core';
import { logger } from 'firebase-functions/logger';
import forge from 'node-forge';
import { createDevVoiceDependencies } from '@dev/voice/functionDependencies';
import { buildIntent, postAlexaRequest } from '@tests/support/alexaClient';
import { serveHandler } from '@tests/support/serveHandler';
import { createSignatureVerifier } from '../../functions/src/voice/alexa/createSignatureVerifier';
import { handleAlexaRequest } from '../../functions/src/voice/alexa/handleAlexaRequest';

// `fetchChain` is a stub, so no URL here is requested.
const CHAIN_URL = 'https://s3.amazonaws.com/echo.api/chain.pem';
const SIGNER_HOST = 'echo-api.amazon.com';
const DNS_NAME_TYPE = 2;

function issueCertificate(name, { issuer, isAuthority = false, expiresAt = Date.now() + DAY_MS }) {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs1', format: 'pem' },
  });
  const certificate = forge.pki.createCertificate();
  certificate.publicKey = forge.pki.publicKeyFromPem(publicKey);
  certificate.validity = {
    notBefore: new Date(Date.now() - 2 * DAY_MS),
    notAfter: new Date(expiresAt),
  };
  certificate.setSubject([{ name: 'commonName', value: name }]);
  certificate.setIssuer([{ name: 'commonName', value: issuer?.name ?? name }]);
  certificate.setExtensions([
    { name: 'basicConstraints', cA: isAuthority },
    { name: 'subjectAltName', altNames: [{ type: DNS_NAME_TYPE, value: name }] },
  ]);
  certificate.sign(
    forge.pki.privateKeyFromPem(issuer?.privateKey ?? privateKey),
    forge.md.sha256.create(),
  );
  return { name, privateKey, pem: forge.pki.certificateToPem(certificate) };
}

const untrustedRoot = issueCertificate('untrusted.test', { isAuthority: true });
const root = issueCertificate('root.test', { issuer: untrustedRoot, isAuthority: true });
const intermediate = issueCertificate('intermediate.test', { issuer: root, isAuthority: true });
const signer = issueCertificate(SIGNER_HOST, { issuer: intermediate });
const otherSite = issueCertificate('other.test', { issuer: intermediate });

let context;
let fetchChain;
const getUrl = serveHandler((request, response) => handleAlexaRequest(context, request, response));

beforeEach(() => {
  jest.spyOn(logger, 'warn').mockReset().mockImplementation();
  fetchChain = jest.fn();
  context = createDevVoiceDependencies();
  context.alexaVerifiers.push(createSignatureVerifier({ trustedRoots: [root.pem], fetchChain }));
});

function sendSignedRequest({
  chain = [signer, intermediate],
  headers,
  request,
  applicationId,
} = {}) {
  fetchChain.mockResolvedValue(chain.map(({ pem }) => pem).join(''));
  const signBody = (body) => ({
    SignatureCertChainUrl: CHAIN_URL,
    'Signature-256': sign('sha256', Buffer.from(body), chain[0].privateKey).toString('base64'),
    ...headers,
  });
  return postAlexaRequest(
    getUrl(),
    { ...buildIntent('AMAZON.HelpIntent'), ...request },
    { applicationId, signBody },
  );
}

it('answers a validly signed request', async () => {
  expect((await sendSignedRequest()).status).toBe(200);
});

it('accepts a chain that continues past the trusted root, as Amazon’s does', async () => {
  expect(
    (await sendSignedRequest({ chain: [signer, intermediate, root, untrustedRoot] })).status,
  ).toBe(200);
});

it('fetches an accepted chain once', async () => {
  await sendSignedRequest();
  await sendSignedRequest();

  expect(fetchChain.mock.calls).toEqual([[CHAIN_URL]]);
});

it.each([
  [
    'an untrusted root',
    /trusted root/,
    { chain: [issueCertificate(SIGNER_HOST, { issuer: untrustedRoot }), untrustedRoot] },
  ],
  [
    'an issuer’s name without its key',
    /trusted root/,
    {
      chain: [
        issueCertificate(SIGNER_HOST, { issuer: { ...untrustedRoot, name: root.name } }),
        root,
      ],
    },
  ],
  [
    'an issuer that is no authority',
    /trusted root/,
    { chain: [issueCertificate(SIGNER_HOST, { issuer: otherSite }), otherSite, intermediate] },
  ],
  [
    'an expired certificate',
    /validity period/,
    { chain: [issueCertificate(SIGNER_HOST, { issuer: root, expiresAt: Date.now() - DAY_MS })] },
  ],
  ['another site’s certificate', /not for echo-api/, { chain: [otherSite, intermediate] }],
  ['a wrong signature', /does not match/, { headers: { 'Signature-256': 'AAAA' } }],
  ['another skill id', /ALEXA_SKILL_ID/, { applicationId: 'amzn1.ask.skill.other' }],
  [
    'a timestamp older than 150 s',
    /Timestamp/,
    { request: { timestamp: new Date(Date.now() - 151_000).toISOString() } },
  ],
])('refuses %s, and logs why', async (_description, expectedReason, options) => {
  expect((await sendSignedRequest(options)).status).toBe(400);
  expect(logger.warn.mock.calls).toEqual([
    ['Alexa request refused', { reason: expect.stringMatching(expectedReason) }],
  ]);
});

it('refuses an unsigned request', async () => {
  expect((await postAlexaRequest(getUrl(), buildIntent('AMAZON.HelpIntent'), {})).status).toBe(400);
});

it.each([
  ['scheme', CHAIN_URL.replace('https', 'http')],
  ['host', 'https://other.test/echo.api/chain.pem'],
  ['port', CHAIN_URL.replace('.com', '.com:563')],
  ['path', CHAIN_URL.replace('chain', '../other/chain')],
])(
  'refuses a chain URL with another %s before fetching it',
  async (_part, SignatureCertChainUrl) => {
    expect((await sendSignedRequest({ headers: { SignatureCertChainUrl } })).status).toBe(400);
    expect(fetchChain).not.toHaveBeenCalled();
  },
);
