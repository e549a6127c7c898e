import type { HttpsFunction } from 'firebase-functions/https';
import { defineEndpoint, type EndpointDefinition } from '../shared/defineEndpoint';
import { FONT_MODULES } from './pageStyles';

const PAGE_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy':
    "default-src 'none'; style-src 'unsafe-inline'; font-src 'self'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
};

/** An endpoint that answers with `renderPage`. Its pages run no script and load only their fonts. */
export function definePage<Context>(
  context: Context,
  { handleRequest, ...options }: EndpointDefinition<Context>,
): HttpsFunction {
  return defineEndpoint(context, {
    ...options,
    handleRequest: async (_context, request, response) => {
      const fontModule = FONT_MODULES.get(request.query.font);
      if (fontModule) response.sendFile(require.resolve(fontModule), { maxAge: '30 days' });
      else await handleRequest(context, request, response.set(PAGE_HEADERS));
    },
  });
}
