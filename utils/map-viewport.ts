import type { Coordinates } from './parse-location';

/** A Web Mercator view: at zoom 0, the world is `WORLD_SIZE` points wide. */
export interface Viewport extends Coordinates {
  zoom: number;
}

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export const WORLD_SIZE = 256;
export const MIN_ZOOM = 0;
export const MAX_ZOOM = 19;

/** Shows a few hundred meters, for a single pin. */
export const SITE_ZOOM = 16;

const MAX_LATITUDE = 85.05;

/** Keeps the outermost pins clear of the edges and of the zoom buttons. */
const FIT_PADDING = 80;
const WORLD_VIEWPORT: Viewport = { lat: 20, lon: 0, zoom: 1 };

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Returns fractions of the world's width and height, from its north-west corner. */
function toWorldPoint({ lat, lon }: Coordinates): Point {
  const radians = (clampValue(lat, -MAX_LATITUDE, MAX_LATITUDE) * Math.PI) / 180;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI) };
}

function fromWorldPoint({ x, y }: Point): Coordinates {
  const radians = Math.atan(Math.sinh((0.5 - clampValue(y, 0, 1)) * 2 * Math.PI));
  return { lat: (radians * 180) / Math.PI, lon: (clampValue(x, 0, 1) - 0.5) * 360 };
}

function getScale(zoom: number): number {
  return WORLD_SIZE * 2 ** zoom;
}

/** Returns the position of `coordinates`, in points from the center of `viewport`. */
export function getOffsetFromCenter(viewport: Viewport, coordinates: Coordinates): Point {
  const center = toWorldPoint(viewport);
  const point = toWorldPoint(coordinates);
  const scale = getScale(viewport.zoom);
  return { x: (point.x - center.x) * scale, y: (point.y - center.y) * scale };
}

/** Moves the center by `offset`, in points. */
export function panViewport(viewport: Viewport, offset: Point): Viewport {
  const center = toWorldPoint(viewport);
  const scale = getScale(viewport.zoom);
  const coordinates = fromWorldPoint({
    x: center.x + offset.x / scale,
    y: center.y + offset.y / scale,
  });
  return { ...coordinates, zoom: viewport.zoom };
}

export function zoomViewport(viewport: Viewport, zoomChange: number): Viewport {
  return { ...viewport, zoom: clampValue(viewport.zoom + zoomChange, MIN_ZOOM, MAX_ZOOM) };
}

export function getVisibleBounds(viewport: Viewport, { width, height }: Size): Bounds {
  const northWest = panViewport(viewport, { x: -width / 2, y: -height / 2 });
  const southEast = panViewport(viewport, { x: width / 2, y: height / 2 });
  return { west: northWest.lon, south: southEast.lat, east: southEast.lon, north: northWest.lat };
}

/** Returns the zoom at which `longitudeSpan` degrees fill `width` points. */
export function getZoomForSpan(longitudeSpan: number, width: number): number {
  return Math.log2((360 * width) / (longitudeSpan * WORLD_SIZE));
}

export function getBounds(points: readonly Coordinates[]): Bounds {
  return points.reduce(
    (bounds, { lat, lon }) => ({
      west: Math.min(bounds.west, lon),
      south: Math.min(bounds.south, lat),
      east: Math.max(bounds.east, lon),
      north: Math.max(bounds.north, lat),
    }),
    { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity },
  );
}

/** Returns the closest viewport that shows all `points`, or the world if there are none. */
export function fitViewport(points: readonly Coordinates[], size: Size): Viewport {
  if (points.length === 0) {
    return WORLD_VIEWPORT;
  }
  const { west, south, east, north } = getBounds(points);
  const start = toWorldPoint({ lat: north, lon: west });
  const end = toWorldPoint({ lat: south, lon: east });
  const scale = Math.min(
    (size.width - 2 * FIT_PADDING) / (end.x - start.x),
    (size.height - 2 * FIT_PADDING) / (end.y - start.y),
  );
  const zoom = Number.isFinite(scale) ? Math.log2(scale / WORLD_SIZE) : SITE_ZOOM;
  const center = fromWorldPoint({ x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 });
  return { ...center, zoom: clampValue(zoom, MIN_ZOOM, MAX_ZOOM) };
}
