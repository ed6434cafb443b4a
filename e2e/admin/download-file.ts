import { readFile } from 'node:fs/promises';
import type { AdminPage } from '../support/admin-page';

/** Presses the button, and returns the file that the browser saves. */
export async function downloadFile(admin: AdminPage, buttonName: string) {
  const [download] = await Promise.all([admin.page.waitForEvent('download'), admin.pressButton(buttonName)]);
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}
