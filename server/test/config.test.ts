import { expect, test } from 'vitest';

import { loadConfig } from '../src/config';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://workface:secret@database.example.com/workface',
  PUBLIC_URL: 'https://workface.example.com',
  SMTP_URL: 'smtps://workface:secret@mail.example.com',
  MAIL_FROM: 'Workface <workface@example.com>',
  MEDIA_DIRECTORY: '/var/lib/workface',
};

test('the defaults trust no proxy, origin, geocoder or other redirect address', () => {
  expect(loadConfig(REQUIRED_SETTINGS)).toMatchObject({
    trustedProxyCount: 0,
    corsOrigins: [],
    geocoderUrl: undefined,
    authRedirectUris: ['workface://auth'],
  });
});

test.each(Object.keys(REQUIRED_SETTINGS))('a missing %s is named', (name) => {
  expect(() => loadConfig({ ...REQUIRED_SETTINGS, [name]: undefined })).toThrow(name);
});

test.each([
  ['PORT', 'eighty'],
  ['PUBLIC_URL', 'workface.example.com'],
  ['PUBLIC_URL', 'https://example.com/workface'],
  ['SMTP_URL', 'mail.example.com:587'],
  ['GEOCODER_URL', 'ftp://geocoder.example.com'],
  ['CORS_ORIGINS', '*'],
  ['SIGN_IN_RATE_LIMIT', '0'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => loadConfig({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(name);
});

test('a blank optional setting counts as unset', () => {
  const config = loadConfig({ ...REQUIRED_SETTINGS, GEOCODER_URL: ' ', PORT: '' });

  expect(config).toMatchObject({ geocoderUrl: undefined, port: 3000 });
});

test('spaces and trailing slashes are removed from origins', () => {
  const config = loadConfig({
    ...REQUIRED_SETTINGS,
    CORS_ORIGINS: ' https://a.test/ , https://b.test',
  });

  expect(config.corsOrigins).toEqual(['https://a.test', 'https://b.test']);
});
