import { z } from 'zod';

const REQUEST_TIMEOUT_MS = 10_000;

/** Longer text is not an address, and would exceed the geocoder's limit on a request line. */
const MAX_ADDRESS_LENGTH = 500;

export interface Coordinates {
  lat: number;
  lon: number;
}

function createDegreesSchema(limit: number): z.ZodType<number> {
  return z.string().min(1).transform(Number).pipe(z.number().min(-limit).max(limit));
}

const resultsSchema = z.array(
  z.object({ lat: createDegreesSchema(90), lon: createDegreesSchema(180) }),
);

/** Returns null for a miss. Throws for any reply other than status 200 with a list of results. */
export async function searchAddress(
  geocoderUrl: string,
  address: string,
  signal: AbortSignal,
): Promise<Coordinates | null> {
  if (address.length > MAX_ADDRESS_LENGTH) {
    return null;
  }
  const url = new URL(geocoderUrl);
  url.pathname = `${url.pathname.replace(/\/$/, '')}/search`;
  url.searchParams.set('q', address);
  url.searchParams.set('format', 'jsonv2');
  url.searchParams.set('limit', '1');

  const timeoutController = new AbortController();
  const timer = setTimeout(() => timeoutController.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      headers: { 'User-Agent': 'Workface' },
      // Addresses go to GEOCODER_URL and nowhere else.
      redirect: 'error',
      signal: AbortSignal.any([signal, timeoutController.signal]),
    });
    const results = resultsSchema.safeParse(await response.json().catch(() => null));
    if (response.status !== 200 || !results.success) {
      throw new Error(`Geocoder replied with status ${response.status} and no list of results`);
    }
    return results.data[0] ?? null;
  } finally {
    clearTimeout(timer);
  }
}
