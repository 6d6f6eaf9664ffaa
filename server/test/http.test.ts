import { expect, test } from 'vitest';

import { useTestServer } from './support/test-server';

const ALLOWED_ORIGIN = 'http://localhost:8081';

const server = useTestServer({ CORS_ORIGINS: ALLOWED_ORIGIN });

function sendPreflight(origin) {
  const headers = { Origin: origin, 'Access-Control-Request-Method': 'POST' };
  return server.sendRequest('/sync', { method: 'OPTIONS', headers });
}

test('the health check identifies the service', async () => {
  expect(await server.getJson('/health')).toEqual({ service: 'workface', status: 'ok' });
});

test('an unknown path gets the error body', async () => {
  const response = await server.sendRequest('/unknown');

  expect(response.status).toBe(404);
  expect(await response.json()).toEqual({ code: 'not_found', message: 'No such path' });
});

test.each(['{', '', 'null', '{"code":1}'])('the JSON body %j gets the error body', async (body) => {
  const headers = { 'Content-Type': 'application/json' };

  const response = await server.sendRequest('/auth/token', { method: 'POST', headers, body });

  expect(response.status).toBe(400);
  expect(await response.json()).toMatchObject({ code: 'invalid_request' });
});

test('an oversized body without a declared length is refused', async () => {
  const response = await server.sendRequest('/auth/token', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: new Blob([' '.repeat(20_000)]).stream(),
    duplex: 'half',
  });

  expect(await response.json()).toMatchObject({ code: 'too_large' });
});

test('a listed origin gets a preflight response that it can cache', async () => {
  const { headers } = await sendPreflight(ALLOWED_ORIGIN);

  expect(headers.get('Access-Control-Allow-Origin')).toBe(ALLOWED_ORIGIN);
  expect(headers.get('Access-Control-Max-Age')).toBe('7200');
});

test('another origin is not allowed', async () => {
  const { headers } = await sendPreflight('http://other.test');

  expect(headers.get('Access-Control-Allow-Origin')).toBeNull();
});

test("the server's own address opens a page that shows it", async () => {
  const response = await server.sendRequest('/');

  expect(await response.text()).toContain(server.dependencies.config.publicUrl);
});

test('every font that the stylesheet names is served', async () => {
  const stylesheet = await (await server.sendRequest('/assets/styles.css')).text();
  const fontPaths = stylesheet.match(/\/assets\/fonts\/[\w.]+/g) ?? [];

  const responses = await Promise.all(
    fontPaths.map((path) => server.sendRequest(path, { method: 'HEAD' })),
  );

  expect(responses.map((response) => response.status)).toEqual([200, 200, 200, 200]);
});
