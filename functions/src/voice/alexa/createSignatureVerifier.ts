import { verify as verifySignature, X509Certificate } from 'node:crypto';
import type { Verifier } from 'ask-sdk-express-adapter';

const CHAIN_URL_PREFIX = 'https://s3.amazonaws.com/echo.api/';
const SIGNER_HOST = 'echo-api.amazon.com';
const PEM_PATTERN = /-----BEGIN CERTIFICATE-----[^-]+-----END CERTIFICATE-----/g;

interface SignatureVerifierOptions {
  /** In PEM. */
  trustedRoots: readonly string[];
  /** Resolves with the PEM chain at a URL in Amazon's bucket. */
  fetchChain: (url: string) => Promise<string>;
}

/** `URL` resolves dot segments and the default port, as Amazon requires before the comparison. */
function parseChainUrl(header: unknown): string {
  const { origin, pathname } = new URL(String(header));
  if (!`${origin}${pathname}`.startsWith(CHAIN_URL_PREFIX)) {
    throw new Error(`SignatureCertChainUrl must start with ${CHAIN_URL_PREFIX}`);
  }
  return `${origin}${pathname}`;
}

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

/**
 * The check ends at the first certificate that a trusted root issued. Amazon's chain continues to
 * an old root that Node does not have, which is why the Alexa SDK's own verifier refuses it.
 */
function requireTrustedChain(chain: X509Certificate[], roots: X509Certificate[]): void {
  for (const [index, certificate] of chain.entries()) {
    const now = Date.now();
    if (now < Date.parse(certificate.validFrom) || now > Date.parse(certificate.validTo)) {
      throw new Error(`the certificate at index=${index} is outside its validity period`);
    }
    if (roots.some((root) => isIssuedBy(certificate, root))) return;
    const issuer = chain[index + 1];
    if (!issuer || !isIssuedBy(certificate, issuer)) break;
  }
  throw new Error('the certificate chain does not lead to a trusted root');
}

/** Checks a request's `Signature-256` header against the certificate chain that it names. */
export function createSignatureVerifier({
  trustedRoots,
  fetchChain,
}: SignatureVerifierOptions): Verifier {
  let roots: X509Certificate[] | undefined;
  let lastAccepted: { url: string; chain: X509Certificate[] } | undefined;

  async function loadChain(url: string): Promise<X509Certificate[]> {
    if (lastAccepted?.url === url) return lastAccepted.chain;
    const certificates = (await fetchChain(url)).match(PEM_PATTERN) ?? [];
    return certificates.map((pem) => new X509Certificate(pem));
  }

  return {
    async verify(body, headers = {}) {
      const signature = headers['signature-256'];
      if (typeof signature !== 'string') throw new Error('the Signature-256 header is missing');
      const url = parseChainUrl(headers.signaturecertchainurl);
      const chain = await loadChain(url);

      roots ??= trustedRoots.map((pem) => new X509Certificate(pem));
      requireTrustedChain(chain, roots);
      const [signer] = chain;
      if (!signer?.checkHost(SIGNER_HOST, { subject: 'never', wildcards: false })) {
        throw new Error(`the signing certificate is not for ${SIGNER_HOST}`);
      }
      if (
        !verifySignature(
          'sha256',
          Buffer.from(body),
          signer.publicKey,
          Buffer.from(signature, 'base64'),
        )
      ) {
        throw new Error('Signature-256 does not match the body');
      }
      lastAccepted = { url, chain };
    },
  };
}
