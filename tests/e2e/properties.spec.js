import { expect, test } from './fixtures';

test('the list sorts by best score', async ({ app, page }) => {
  await app.openApp('demo');
  await app.checkScreen('properties-list');
  await app.pressControl('Best score');
  await expect(page.getByRole('button', { name: /out of 100/ }).last()).toContainText(
    'Midori House 2F',
  );
});

test('a saved diagnosis reopens from its property', async ({ app, page }) => {
  await app.openApp('demo');
  await app.pressControl(/^Maison Koenji 302/);
  await app.checkScreen('property');
  await app.pressControl(/out of 100/);
  await expect(page.getByRole('img', { name: /^Grade A, \d+ out of 100/ })).toBeVisible();
  await app.checkScreen('result-saved');
});

test('a long Japanese name can be edited', async ({ app, page }) => {
  await app.openApp('demo');
  await app.pressControl(/^グランドメゾン/);
  await app.checkScreen('property-long-name');
  await app.pressControl('Edit property');
  await app.checkScreen('property-edit');
  await app.typeText('Property name', 'Setagaya 1204');
  await app.pressControl('Save');
  await expect(page.getByRole('heading', { name: 'Setagaya 1204' })).toBeVisible();
});

test('deleting a property leaves none of its records after a restart', async ({ app, page }) => {
  await app.openApp('demo');
  await app.pressControl(/^Maison Koenji 302/);
  await app.pressControl('Delete property');
  await app.checkScreen('property-delete');
  await app.pressControl('Delete');
  await expect(page.getByText('Park Heights 201')).toBeVisible();
  await app.restartApp();
  await expect(page.getByText('Park Heights 201')).toBeVisible();
  await expect(page.getByText('Maison Koenji 302')).toHaveCount(0);
  const storedText = await page.evaluate(() => hushgrade.services.storage.getItem('hushgrade'));
  expect(storedText).not.toContain('demo-koenji');
});

test('a failed load offers Retry', async ({ app, page }) => {
  await app.openApp('storage-unreadable');
  await app.checkScreen('load-failed');
  await app.pressControl('Retry');
  await expect(page.getByText('Maison Koenji 302')).toBeVisible();
});

test('a slow load shows a spinner, and then every property', async ({ app, page }) => {
  await app.openApp('demo');
  await app.setBehaviour('storage', { readDelayMs: 6000 });
  await app.restartApp();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await app.checkScreen('loading');
  await app.advanceClock(6000);
  await expect(page.getByText('Maison Koenji 302')).toBeVisible();
});

test('a crashed screen offers Retry', async ({ app, page }) => {
  await app.openApp('demo');
  // The fixture fails on a logged error, and this flow causes one.
  await page.evaluate(() => {
    console.error = () => {};
    const { clock } = hushgrade.services;
    const { now } = clock;
    globalThis.restoreClock = () => (clock.now = now);
    clock.now = null;
  });
  await app.pressControl('Best score');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await app.checkScreen('crash');
  await page.evaluate(() => globalThis.restoreClock());
  await app.pressControl('Retry');
  await expect(page.getByText('Maison Koenji 302')).toBeVisible();
});
