import { expect, test } from 'vitest';

import { useTestServer } from './support/test-server';

const server = useTestServer();

test('the health check identifies the service', async () => {
  expect(await server.getJson('/health')).toEqual({ service: 'workface', status: 'ok' });
});
