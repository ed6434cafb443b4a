import type { PhoneSettings } from '@garbi/dev-server/phone/phone-state';
import type { RemoteTestServer } from '@garbi/dev-server/testing/remote-test-server';
import { expect, type Page } from '@playwright/test';
import { checkState } from './check-state';
import { emulateFontScale } from './font-scale';

/** The app's preview in a browser page. */
export class AppPage {
  constructor(
    readonly page: Page,
    private readonly server: RemoteTestServer,
    private readonly fontScale: number,
  ) {}

  /** Launches the app at `path`, signed in as `rider` when given. */
  async openPath(path: string, rider?: { sessionToken: string }) {
    const storedItems: Record<string, string> = { 'preview.apiUrl': this.server.url };
    if (rider) {
      storedItems['preview.sessionToken'] = rider.sessionToken;
      storedItems['garbi.preferences'] = JSON.stringify({ state: { hasSession: true }, version: 0 });
    }
    await this.page.addInitScript((items) => {
      if (localStorage.length === 0) Object.assign(localStorage, items);
    }, storedItems);
    if (this.fontScale !== 1) await this.page.addInitScript(emulateFontScale, this.fontScale);
    await this.page.goto(path);
  }

  updatePhone(changes: Partial<PhoneSettings>) {
    return this.server.sendRequest('PATCH', '/dev/phone', changes);
  }

  pressButton(name: string | RegExp) {
    return this.page.getByRole('button', { name }).last().click();
  }

  expectText(text: string | RegExp) {
    return expect(this.page.getByText(text).filter({ visible: true }).last()).toBeVisible();
  }

  /** Waits for `expectedText`, then saves a screenshot and checks accessibility. */
  async checkState(stateName: string, expectedText: string | RegExp) {
    await this.expectText(expectedText);
    // The preview's map has this attribute until it has drawn its view.
    await expect(this.page.locator('[data-rendering]:visible')).toHaveCount(0);
    await checkState(this.page, stateName);
  }
}
