import type { Response } from 'express';
import type { HttpsFunction, Request } from 'firebase-functions/https';

export const MAX_BODY_BYTE_COUNT = 65_536;
export const MAX_BODY_DEPTH = 20;

/** yup throws on an inherited key such as `constructor`, and the callable protocol on an unknown `@type`. */
function isReservedKey(key: string): boolean {
  return key in Object.prototype || key === '@type';
}

function findStructureViolation(value: unknown, depth: number): string | null {
  if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) return null;
  if (depth > MAX_BODY_DEPTH) return `request body is nested more than ${MAX_BODY_DEPTH} levels`;
  for (const [key, child] of Object.entries(value)) {
    if (isReservedKey(key)) return `request body has the reserved key ${key}`;
    const violation = findStructureViolation(child, depth + 1);
    if (violation) return violation;
  }
  return null;
}

function findBodyViolation({ rawBody, body }: Request): string | null {
  return rawBody?.length > MAX_BODY_BYTE_COUNT
    ? `request body is larger than ${MAX_BODY_BYTE_COUNT} bytes`
    : findStructureViolation(body, 1);
}

/**
 * Answers 400 to a body past the limits. It wraps the deployed function, not its handler, because
 * the SDK copies a callable's body recursively before the handler runs.
 */
export function limitRequestBody<Endpoint extends HttpsFunction>(
  endpoint: Endpoint,
  buildRefusal: (message: string) => object = (message) => ({
    error: { status: 'INVALID_ARGUMENT', message, details: { reason: 'invalidRequest' } },
  }),
): Endpoint {
  async function handleRequest(request: Request, response: Response): Promise<void> {
    const violation = findBodyViolation(request);
    if (violation) response.status(400).json(buildRefusal(violation));
    else await endpoint(request, response);
  }
  return Object.assign(handleRequest, endpoint);
}
