import { createServer } from 'node:http';

import { closeHttpServer, getLoopbackUrl, listenOnLoopback } from './http-server';

/** Fictional addresses. A query matches the first one that it contains, in any letter case. */
export const KNOWN_ADDRESSES = [
  { address: '400 River Road', lat: 45.5946, lon: -122.7681 },
  { address: '12 Mill Lane', lat: 45.5889, lon: -122.7542 },
  { address: '85 Harbor Street', lat: 45.6012, lon: -122.7764 },
  { address: '1 Station Square', lat: 45.529, lon: -122.6768 },
];

export interface Geocoder {
  url: string;
  /** While unavailable, every request gets status 503. */
  setAvailable(isAvailable: boolean): void;
  stop(): Promise<void>;
}

function searchAddresses(query: string): { lat: string; lon: string; display_name: string }[] {
  return KNOWN_ADDRESSES.filter(({ address }) =>
    query.toLowerCase().includes(address.toLowerCase()),
  )
    .slice(0, 1)
    .map(({ address, lat, lon }) => ({ lat: `${lat}`, lon: `${lon}`, display_name: address }));
}

/** Starts a stand-in for Nominatim's `GET /search?q=&format=jsonv2`. */
export async function startGeocoder(): Promise<Geocoder> {
  let isAvailable = true;
  const server = createServer((request, response) => {
    const url = new URL(request.url ?? '/', 'http://localhost');
    if (!isAvailable || url.pathname !== '/search') {
      response.writeHead(isAvailable ? 404 : 503).end();
      return;
    }
    response.writeHead(200, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(searchAddresses(url.searchParams.get('q') ?? '')));
  });
  return {
    url: getLoopbackUrl(await listenOnLoopback(server)),
    setAvailable(nextIsAvailable) {
      isAvailable = nextIsAvailable;
    },
    stop: () => closeHttpServer(server),
  };
}
