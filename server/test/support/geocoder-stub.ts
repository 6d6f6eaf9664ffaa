import { once } from 'node:events';
import { createServer } from 'node:http';

import { getListeningPort } from '../../src/http/listening-port';

export const STUB_COORDINATES = { lat: 51.5, lon: -0.125 };
export const FOUND_REPLY = { status: 200, body: '[{"lat":"51.5","lon":"-0.125"}]' };
export const MISS_REPLY = { status: 200, body: '[]' };

type Reply = typeof FOUND_REPLY;

/** Answers like Nominatim's /search, with FOUND_REPLY unless `replies` has the address. */
export async function startGeocoderStub() {
  const requestUrls: URL[] = [];
  const replies = new Map<string, Reply | Promise<Reply>>();
  const httpServer = createServer(async (request, response) => {
    const url = new URL(request.url ?? '', 'http://geocoder.test');
    requestUrls.push(url);
    const reply = (await replies.get(url.searchParams.get('q') ?? '')) ?? FOUND_REPLY;
    response.writeHead(reply.status).end(reply.body);
  });
  let port = 0;

  async function startListening() {
    await once(httpServer.listen(port, '127.0.0.1'), 'listening');
    port = getListeningPort(httpServer);
  }

  await startListening();
  return {
    url: `http://127.0.0.1:${port}/nominatim/`,
    replies,
    requestUrls,
    countRequests: (address: string) =>
      requestUrls.filter(
        (url) => url.searchParams.get('q')?.toLowerCase() === address.toLowerCase(),
      ).length,
    /** After `stop`, listens on the same port again. */
    start: startListening,
    async stop() {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
