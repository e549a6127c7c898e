import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

const servers = [];

afterEach(() => {
  for (const server of servers.splice(0)) {
    server.close();
    server.closeAllConnections();
  }
});

/** Starts a loopback server that sends `responses` in order, and leaves later requests unanswered. */
export async function startStoreServer(...responses) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    const body = await readText(request);
    const nextResponse = responses[requests.length];
    requests.push({ method, url, headers, body });
    if (!nextResponse) return;
    response.writeHead(nextResponse.status ?? 200, { 'content-type': 'application/json' });
    response.end(JSON.stringify(nextResponse.body ?? {}));
  }).listen(0, '127.0.0.1');
  servers.push(server);
  await once(server, 'listening');
  return { baseUrl: `http://127.0.0.1:${server.address().port}`, requests };
}
