import { once } from 'node:events';
import express from 'express';

/** Serves `handler` on loopback for this test file, with the body parsing of Cloud Functions. Returns `getUrl`. */
export function serveHandler(handler) {
  const options = {
    limit: '10mb',
    verify: (request, _response, rawBody) => Object.assign(request, { rawBody }),
  };
  let server;
  beforeAll(async () => {
    server = express()
      .use(express.json(options), express.urlencoded(options), handler)
      .listen(0, '127.0.0.1');
    await once(server, 'listening');
  });
  afterAll(() => server.close().closeAllConnections());
  return () => `http://127.0.0.1:${server.address().port}`;
}
