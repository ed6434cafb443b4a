import { AdminPage } from './admin-page';
import { BACK_OFFICE_API_URL } from './admin-urls';
import { serverTest } from './server-test';

/** `test` with the back office, connected to the test's own API. */
export const test = serverTest.extend<{ admin: AdminPage }>({
  admin: async ({ context, page, server }, provideFixture) => {
    await context.route(`${BACK_OFFICE_API_URL}/**`, (route) =>
      route.continue({ url: route.request().url().replace(BACK_OFFICE_API_URL, server.url) }),
    );
    await provideFixture(new AdminPage(page, server));
    test.expect(await page.pageErrors()).toEqual([]);
    await page.close();
  },
});
