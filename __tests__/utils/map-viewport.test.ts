import {
  fitViewport,
  getOffsetFromCenter,
  getVisibleBounds,
  getZoomForSpan,
  panViewport,
  SITE_ZOOM,
} from '@/utils/map-viewport';

const SIZE = { width: 358, height: 440 };
const GATE = { lat: 45.5946, lon: -122.7681 };

test('a single point is centered at site zoom', () => {
  expect(fitViewport([GATE], SIZE)).toEqual({
    lat: expect.closeTo(GATE.lat, 8),
    lon: expect.closeTo(GATE.lon, 8),
    zoom: SITE_ZOOM,
  });
});

test.each([
  ['on one site', { lat: 45.5962, lon: -122.7694 }],
  ['on one meridian', { lat: 46, lon: GATE.lon }],
  ['on two continents', { lat: -33.87, lon: 151.21 }],
])('a fitted viewport shows two points %s', (_, secondPoint) => {
  const viewport = fitViewport([GATE, secondPoint], SIZE);

  for (const point of [GATE, secondPoint]) {
    const { x, y } = getOffsetFromCenter(viewport, point);
    expect(Math.abs(x)).toBeLessThan(SIZE.width / 2);
    expect(Math.abs(y)).toBeLessThan(SIZE.height / 2);
  }
});

test('panning moves a point the opposite way by the same distance', () => {
  const viewport = panViewport({ ...GATE, zoom: 15 }, { x: 40, y: -25 });

  expect(getOffsetFromCenter(viewport, GATE)).toEqual({
    x: expect.closeTo(-40),
    y: expect.closeTo(25),
  });
});

test('panning stops at the edge of the world', () => {
  const viewport = panViewport({ ...GATE, zoom: 1 }, { x: 5000, y: -5000 });

  expect(viewport).toMatchObject({ lat: expect.closeTo(85.05), lon: 180 });
});

test('the visible span converts back to the same zoom', () => {
  const { west, east } = getVisibleBounds({ ...GATE, zoom: 13.5 }, SIZE);

  expect(getZoomForSpan(east - west, SIZE.width)).toBeCloseTo(13.5);
});
