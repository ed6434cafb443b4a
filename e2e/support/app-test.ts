import { selectDeviceLanguage } from '@garbi/mobile/i18n/select-device-language';
import { createTranslate, type Translate } from '@garbi/mobile/i18n/translate';
import { AppPage } from './app-page';
import { serverTest } from './server-test';

/** `test` with the app's preview. `t` translates into the project's language, so a test runs in each of them. */
export const test = serverTest.extend<{ fontScale: number; t: Translate; app: AppPage }>({
  fontScale: [1, { option: true }],
  t: ({ locale }, provideFixture) => provideFixture(createTranslate(selectDeviceLanguage([locale ?? 'en']))),
  app: async ({ page, server, fontScale }, provideFixture) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provideFixture(new AppPage(page, server, fontScale));
    await page.close();
    test.expect(pageErrors).toEqual([]);
  },
});
