import { expect, test } from './fixtures';

test('the higher score is highlighted', async ({ app, page }) => {
  await app.openApp('demo');
  await app.pressControl('Compare');
  await app.pressControl(/^Maison Koenji 302/);
  await app.pressControl(/^Midori House 2F/);
  await app.checkScreen('compare-selection');
  await app.pressControl('Compare these 2');
  await expect(
    page.getByRole('group', { name: /^Score, Maison Koenji 302: \d+, best$/ }),
  ).toBeVisible();
  await app.checkScreen('compare-two');
});

test('four names stay whole on the narrowest phone', async ({ app, page }) => {
  await app.openApp('demo');
  await app.pressControl('Compare');
  for (const name of [/^Maison/, /^Park/, /^Midori/, /^グランドメゾン/])
    await app.pressControl(name);
  await app.pressControl('Compare these 4');
  await app.checkScreen('compare-four');
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(page.getByText(/^グランドメゾン.*南東角部屋）$/).first()).toBeVisible();
});

test('the column names stay on screen while the rows scroll', async ({ app, page }) => {
  await app.openApp('demo');
  await app.pressControl('Compare');
  for (const name of [/^Maison/, /^Park/, /^Midori/]) await app.pressControl(name);
  await app.pressControl('Compare these 3');
  await page.getByText(/^A tick marks/).scrollIntoViewIfNeeded();
  await expect(page.getByText('Park Heights 201', { exact: true }).first()).toBeInViewport();
  await app.checkScreen('compare-scrolled');
});

test('one diagnosis is not enough to compare', async ({ app, page }) => {
  await app.openApp();
  await app.runDiagnosis([]);
  await app.pressControl('Save');
  await app.pressControl('Compare');
  await expect(page.getByText('Compare needs two diagnoses')).toBeVisible();
  await app.checkScreen('compare-too-few');
});
