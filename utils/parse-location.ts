import { convert } from 'geo-coordinates-parser';

export interface Coordinates {
  lat: number;
  lon: number;
}

/** `invalid` is text that looks like coordinates but names no point on the globe. */
export type ParsedLocation =
  { kind: 'coordinates'; coordinates: Coordinates } | { kind: 'address' } | { kind: 'invalid' };

const DECIMAL_PLACES = 6;

/** `geo:45.5,-122.7`, or a map link with `@45.5,-122.7` or `=45.5,-122.7`. */
const LINK_PATTERN = /^(?:geo:|https?:\/\/\S*?[@=])(-?\d+\.\d+)(?:,|%2C)\+?(-?\d+\.\d+)/i;

/** The library refuses whole degrees, such as `45.0, -122.0`, and so does not get these. */
const DECIMAL_PAIR_PATTERN = /^([+-]?\d+\.\d+)(?:\s*[,;]\s*|\s+)([+-]?\d+\.\d+)$/;

/** The library finds numbers anywhere in a text, so an address must never reach it. */
const COORDINATE_CHARACTERS_PATTERN = /^[\d\s.,;/+\-°º'"′″’”NSEW]+$/i;
const COORDINATE_MARK_PATTERN = /[°º]|\d[.,]\d.*\d[.,]\d/;

function checkRange(lat: number, lon: number): ParsedLocation {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180
    ? { kind: 'coordinates', coordinates: { lat, lon } }
    : { kind: 'invalid' };
}

/** Recognizes decimal degrees, degrees with minutes and seconds, and map links. */
export function parseLocation(input: string): ParsedLocation {
  const location = input
    .trim()
    .replace(/[−–]/g, '-')
    .replace(/^\((.*)\)$/, '$1');
  const pair = LINK_PATTERN.exec(location) ?? DECIMAL_PAIR_PATTERN.exec(location);
  if (pair) {
    return checkRange(Number(pair[1]), Number(pair[2]));
  }
  if (!COORDINATE_CHARACTERS_PATTERN.test(location) || !COORDINATE_MARK_PATTERN.test(location)) {
    return { kind: 'address' };
  }
  try {
    const { decimalLatitude, decimalLongitude } = convert(location, DECIMAL_PLACES);
    return checkRange(decimalLatitude, decimalLongitude);
  } catch {
    return { kind: 'invalid' };
  }
}

/** Uses the decimal point in every locale, as map apps expect. */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
