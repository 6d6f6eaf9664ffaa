import type { Coordinates } from './parse-location';

/** Android reads parentheses as the label's delimiters, and `encodeURIComponent` keeps them. */
function encodeLabel(label: string): string {
  return encodeURIComponent(label).replace(/\(/g, '%28').replace(/\)/g, '%29');
}

/** Returns the URL that opens the device's map app with `destination`. */
export function createNavigationUrl(
  platform: string,
  destination: Coordinates,
  label: string,
): string {
  const point = `${destination.lat.toFixed(6)},${destination.lon.toFixed(6)}`;
  return platform === 'android'
    ? `geo:${point}?q=${point}(${encodeLabel(label)})`
    : `maps:?daddr=${point}`;
}
