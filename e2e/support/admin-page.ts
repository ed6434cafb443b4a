import type { StaffSession } from '@garbi/dev-server/staff/staff.controller';
import type { RemoteTestServer } from '@garbi/dev-server/testing/remote-test-server';
import { STAFF_SESSION_COOKIE } from '@garbi/shared/admin/session';
import type { StaffRole } from '@garbi/shared/admin/staff';
import { expect, type Page } from '@playwright/test';
import { checkState } from './check-state';
import { BACK_OFFICE_URL } from './urls';

const SESSION_COOKIE = { name: STAFF_SESSION_COOKIE, domain: 'localhost', path: '/admin' };

/** The back office in a browser page. */
export class AdminPage {
  constructor(
    readonly page: Page,
    private readonly server: RemoteTestServer,
  ) {}

  /** Opens `path`, signed in as a new staff member with `role`. */
  async openPath(path: string, role: StaffRole = 'admin') {
    const { sessionToken } = await this.server.sendRequest<StaffSession>('POST', '/dev/staff', { role });
    await this.page.context().addCookies([{ ...SESSION_COOKIE, value: sessionToken }]);
    await this.page.goto(`${BACK_OFFICE_URL}${path}`);
  }

  /** Presses the open dialog's button, or the page's when no dialog is open. */
  pressButton(name: string | RegExp) {
    return this.page.locator('body, dialog[open]').last().getByRole('button', { name, exact: true }).click();
  }

  followLink(name: string | RegExp) {
    return this.page.getByRole('link', { name }).first().click();
  }

  async fillFields(valuesByLabel: Record<string, string>) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.page.getByLabel(label, { exact: true }).fill(value);
    }
  }

  getRow(text: string | RegExp) {
    return this.page.getByRole('row').filter({ hasText: text });
  }

  expectText(text: string | RegExp) {
    return expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  /** Waits for `expectedText`, then saves a screenshot of the whole page and checks accessibility. */
  async checkState(stateName: string, expectedText: string | RegExp) {
    await this.expectText(expectedText);
    const viewport = this.page.viewportSize()!;
    const height = await this.page.evaluate(() => document.documentElement.scrollHeight);
    await this.page.setViewportSize({ ...viewport, height });
    await checkState(this.page, stateName);
    await this.page.setViewportSize(viewport);
  }
}
