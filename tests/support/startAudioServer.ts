import { once } from 'node:events';
import express from 'express';

/**
 * Serves audio on loopback as a publisher would. `streamUrl` lasts two minutes, `missingUrl` is a 404,
 * and `stalledUrl` sends 40% of its bytes and then nothing.
 */
export async function startAudioServer() {
  const server = express()
    .use((_request, response, next) => {
      response.set({ 'access-control-allow-origin': '*', 'cache-control': 'no-store' });
      next();
    })
    .get('/stalled.mp3', (_request, response) => {
      response.type('mp3').set('content-length', '100000').write(Buffer.alloc(40_000));
    })
    .use(express.static('assets/audio'))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;
  return {
    streamUrl: `${origin}/bells-2-minutes.mp3`,
    missingUrl: `${origin}/missing.mp3`,
    stalledUrl: `${origin}/stalled.mp3`,
    close: () => server.close().closeAllConnections(),
  };
}
