import { createNavigationUrl } from '@/utils/navigation-url';

test('an activity’s name stays text in an Android URL', () => {
  expect(createNavigationUrl('android', { lat: 1.5, lon: -2 }, 'Pit (A) & #2?')).toBe(
    'geo:1.500000,-2.000000?q=1.500000,-2.000000(Pit%20%28A%29%20%26%20%232%3F)',
  );
});

test('a coordinate near zero has no exponent', () => {
  expect(createNavigationUrl('ios', { lat: 51.4779, lon: 1e-7 }, '')).toBe(
    'maps:?daddr=51.477900,0.000000',
  );
});
