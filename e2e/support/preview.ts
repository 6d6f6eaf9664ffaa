import { expect, type Page } from '@playwright/test';

import { METRO_PORT, PREVIEW_URL } from '@/dev/preview/addresses';
import type { Stack } from '@/dev/stack';

/** The app in one browser page, which stands for one phone. */
export class Preview {
  constructor(readonly page: Page) {}

  /** Loads the app. Loading it again is a restart that keeps the device's data. */
  async open(): Promise<void> {
    // Without Metro's sockets, saving a source file cannot reload a page under test.
    await this.page.routeWebSocket(new RegExp(`:${METRO_PORT}/`), () => {});
    await this.page.goto(PREVIEW_URL);
  }

  /** Opens the app and signs in; the server's sign-in page is filled in over HTTP. */
  async signIn(stack: Stack, email: string): Promise<void> {
    await this.open();
    await this.submitSignIn(stack, email);
    await expect(this.getTab('Activities')).toBeVisible({ timeout: 120_000 });
  }

  /** Submits the sign-in screen that is showing, without waiting for the result. */
  async submitSignIn(stack: Stack, email: string): Promise<void> {
    await this.page.context().route(
      (url) => url.pathname === '/auth/sign-in',
      async (route) => {
        const redirectUrl = await stack.completeSignInPage(route.request().url(), email);
        await route.fulfill({ status: 303, headers: { Location: redirectUrl } });
      },
      { times: 1 },
    );
    await this.page.getByRole('textbox', { name: 'Server address' }).fill(stack.serverUrl);
    await this.page.getByRole('button', { name: 'Sign in', exact: true }).click();
  }

  async startDemo(): Promise<void> {
    await this.open();
    await this.page.getByRole('button', { name: 'Try demo' }).click();
    await expect(this.getTab('Activities')).toBeVisible();
  }

  async openTab(name: string): Promise<void> {
    await this.getTab(name).click();
  }

  goOffline(): Promise<void> {
    return this.page.context().setOffline(true);
  }

  goOnline(): Promise<void> {
    return this.page.context().setOffline(false);
  }

  private getTab(name: string) {
    return this.page.getByRole('tab', { name: new RegExp(`^${name}`) }).last();
  }
}
