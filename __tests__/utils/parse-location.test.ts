import { parseLocation } from '@/utils/parse-location';

describe('parseLocation', () => {
  it.each([
    '45.5946, -122.7681',
    '  45.5946,-122.7681\n',
    '45.5946 -122.7681',
    '(45.5946, −122.7681)',
    '45,5946; -122,7681',
    '45.5946° N, 122.7681° W',
    'N45.5946 W122.7681',
    `45°35'40.56"N 122°46'05.16"W`,
    '45° 35′ 40.56″ N, 122° 46′ 5.16″ W',
    'geo:45.5946,-122.7681?z=17',
    'https://maps.example.com/maps/place/Gate/@45.5946,-122.7681,17z',
    'https://maps.example.com/?q=45.5946%2C-122.7681',
  ])('reads the same point from %j', (input) => {
    expect(parseLocation(input)).toEqual({
      kind: 'coordinates',
      coordinates: { lat: expect.closeTo(45.5946, 5), lon: expect.closeTo(-122.7681, 5) },
    });
  });

  it('accepts whole degrees', () => {
    expect(parseLocation('45.0, -122.0')).toEqual({
      kind: 'coordinates',
      coordinates: { lat: 45, lon: -122 },
    });
  });

  it.each([
    '',
    '400 River Road',
    'Level 2.5, 14.2 m from grid C',
    '12 14',
    '90210',
    '12+500',
    '45.5946',
  ])('treats %j as an address', (input) => {
    expect(parseLocation(input)).toEqual({ kind: 'address' });
  });

  it.each(['-122.7681, 45.5946', '45.5946, 222.7681', '95° 10′ N, 12° 10′ E'])(
    'reports %j as invalid',
    (input) => {
      expect(parseLocation(input)).toEqual({ kind: 'invalid' });
    },
  );
});
