import { expect, type Locator } from '@playwright/test';
import { test } from '../support/app-test';

// The other specs skip animations, during which a sheet measures its content and changes its height.
test.use({ contextOptions: { reducedMotion: 'no-preference' } });

async function dragVertically(locator: Locator, targetY: number) {
  const { mouse } = locator.page();
  await locator.hover();
  await mouse.down();
  await mouse.move(170, targetY, { steps: 10 });
  await mouse.up();
}

test('slides the whole car park sheet into view', async ({ app, server }) => {
  await app.openPath('/', await server.createRider());

  await app.pressButton('Estació del Nord');

  await expect(app.page.getByRole('button', { name: 'Reserve 4821 MKL' })).toBeInViewport({ ratio: 1 });
});

test('closes the car park sheet when it is dragged down', async ({ app, server }) => {
  await app.openPath('/', await server.createRider());
  await app.pressButton('Estació del Nord');
  await expect(app.page.getByRole('button', { name: 'Reserve 4821 MKL' })).toBeInViewport({ ratio: 1 });

  await dragVertically(app.page.getByRole('heading', { name: 'Estació del Nord' }), 830);

  await expect(app.page.getByRole('tab', { name: 'Map' })).toBeVisible();
});
