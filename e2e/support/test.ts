import { test as baseTest, expect, type BrowserContext } from '@playwright/test';

import { Preview } from './preview';
import { PREVIEW_SERVER_SETTINGS } from '@/dev/preview/addresses';
import { seedStack, type Seed } from '@/dev/seed';
import { startStack, type Stack } from '@/dev/stack';

export { expect };

/** Chromium logs every failed request, which offline and refusal tests cause on purpose. */
const NETWORK_ERROR_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

/**
 * react-native-web calls a view's `onLayout` from a timer, with the handler that it had earlier.
 * FlashList then throws for a row that a shorter list no longer has; the list is unaffected.
 */
const STALE_LAYOUT_MESSAGE = 'index out of bounds, not enough layouts';

interface Fixtures {
  /** Replaces settings of `stack`'s server; set it with `test.use`. */
  serverSettings: Record<string, string>;
  /** An empty server on its own database. */
  stack: Stack;
  /** The development seed on `stack`, with an API client for each test login. */
  seed: Seed;
  /** The app in `page`. */
  app: Preview;
  /** The app in a second browser context, which shares no storage with `app`. */
  secondApp: Preview;
  /** Uncaught errors and `console.error` output. Any entry fails the test. */
  consoleErrors: string[];
}

function collectConsoleErrors(context: BrowserContext, errors: string[]): void {
  context.on('weberror', (webError) => {
    if (webError.error().message !== STALE_LAYOUT_MESSAGE) {
      errors.push(`${webError.error().stack}`);
    }
  });
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(message.text())) {
      errors.push(message.text());
    }
  });
}

export const test = baseTest.extend<Fixtures>({
  consoleErrors: [
    async ({ context }, runTest) => {
      const errors: string[] = [];
      collectConsoleErrors(context, errors);
      await runTest(errors);
      expect(errors, 'console errors').toEqual([]);
    },
    { auto: true },
  ],
  serverSettings: [{}, { option: true }],
  stack: async ({ serverSettings }, runTest, testInfo) => {
    const stack = await startStack({
      serverSettings: { ...PREVIEW_SERVER_SETTINGS, LOG_LEVEL: 'warn', ...serverSettings },
    });
    await runTest(stack);
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server log', { body: stack.getServerLog() });
    }
    await stack.stop();
  },
  seed: async ({ stack }, runTest) => {
    await runTest(await seedStack(stack));
  },
  app: async ({ page }, runTest) => {
    await runTest(new Preview(page));
  },
  secondApp: async ({ browser, consoleErrors }, runTest) => {
    const context = await browser.newContext();
    collectConsoleErrors(context, consoleErrors);
    await runTest(new Preview(await context.newPage()));
    await context.close();
  },
});
