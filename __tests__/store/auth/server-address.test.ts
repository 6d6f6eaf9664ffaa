import { normalizeServerAddress } from '@/store/auth/sign-in';

test.each([
  'schedule.example.com',
  ' Schedule.Example.com/ ',
  'HTTPS://schedule.example.com:443',
  'https://schedule.example.com/planner?x=1',
])('"%s" is https://schedule.example.com', (input) => {
  expect(normalizeServerAddress(input)).toBe('https://schedule.example.com');
});

test('an explicit scheme and port are kept', () => {
  expect(normalizeServerAddress('http://localhost:3000')).toBe('http://localhost:3000');
});

test.each(['', 'two words', 'maria@example.com', 'ftp://example.com'])(
  '"%s" is refused',
  (input) => {
    expect(() => normalizeServerAddress(input)).toThrow('invalid_address');
  },
);
