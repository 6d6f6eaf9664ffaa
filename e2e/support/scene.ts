import type { CDPSession, Page } from '@playwright/test';
import path from 'node:path';

import { SCREEN_SIZES, type ScreenSizeName } from './screen-sizes';
import { test } from './test';
import { PROJECT_DIRECTORY } from '@/dev/stack/server-process';

export { expect } from './test';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');
const COLOR_SCHEMES = ['dark', 'light'] as const;
const QUIET_PERIOD_MS = 250;
const MAX_SETTLE_MS = 3000;

/** Saves `screenshots/<scene file>/<name>[-<size>]-<scheme>.png` for both colour schemes. */
type Capture = (name: string, options?: { isMainScreen?: boolean }) => Promise<void>;

/** Waits until the DOM stops changing. An endless animation ends the wait at `MAX_SETTLE_MS`. */
async function waitForStableDom(page: Page): Promise<void> {
  await page.evaluate(
    ({ quietPeriodMs, maxSettleMs }) =>
      new Promise<void>((resolve) => {
        let quietTimer = setTimeout(resolve, quietPeriodMs);
        const observer = new MutationObserver(() => {
          clearTimeout(quietTimer);
          quietTimer = setTimeout(resolve, quietPeriodMs);
        });
        observer.observe(document, { subtree: true, childList: true, attributes: true });
        setTimeout(() => {
          observer.disconnect();
          resolve();
        }, maxSettleMs);
      }),
    { quietPeriodMs: QUIET_PERIOD_MS, maxSettleMs: MAX_SETTLE_MS },
  );
}

async function applyScreenSize(page: Page, session: CDPSession, name: ScreenSizeName) {
  const { viewport, insets } = SCREEN_SIZES[name];
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
}

/** A Playwright test that takes screenshots. A main screen is captured at every screen size. */
export const scene = test.extend<{ capture: Capture }>({
  capture: async ({ page, context }, runTest, testInfo) => {
    const sceneDirectory = path.join(OUTPUT_DIRECTORY, path.basename(testInfo.file, '.scenes.ts'));
    const session = await context.newCDPSession(page);
    await applyScreenSize(page, session, 'phone');

    async function captureSchemes(fileName: string): Promise<void> {
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await waitForStableDom(page);
        await page.screenshot({
          path: path.join(sceneDirectory, `${fileName}-${colorScheme}.png`),
        });
      }
    }

    await runTest(async (name, { isMainScreen = false } = {}) => {
      await captureSchemes(name);
      if (isMainScreen) {
        for (const sizeName of ['small', 'tablet'] as const) {
          await applyScreenSize(page, session, sizeName);
          await captureSchemes(`${name}-${sizeName}`);
        }
        await applyScreenSize(page, session, 'phone');
        await waitForStableDom(page);
      }
    });
  },
});
