import type { Page } from '@playwright/test';

/** Delays the page's requests to `url` until the returned function is called, so a test can see a loading state. */
export async function holdRequests(page: Page, url: string | RegExp) {
  let releaseRequests!: () => void;
  const released = new Promise<void>((resolve) => {
    releaseRequests = resolve;
  });
  await page.route(url, async (route) => {
    await released;
    await route.fallback();
  });
  return releaseRequests;
}
