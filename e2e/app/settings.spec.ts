import { expect, test } from '../support/fixtures';

test.describe('on an Arabic phone', () => {
  test.use({ locale: 'ar-EG' });

  test('the first launch is in Arabic', async ({ app }) => {
    await app.open('/');
    await expect(app.getText('إلى أين؟')).toBeVisible();
  });
});

test('switching language keeps the planned trip', async ({ app }) => {
  await app.open('/trip?from=maadi&to=dokki');
  await app.openTab('Settings');
  await app.choose('العربية');
  await app.openTab('رحلتي');
  await expect(app.getText('28 دقيقة')).toBeVisible();
});

test('switching to Arabic mirrors the layout', async ({ app, page }) => {
  await app.open('/');
  await app.press('العربية');
  const homeTab = await page.getByRole('tab', { name: 'الرئيسية' }).boundingBox();
  const settingsTab = await page.getByRole('tab', { name: 'الإعدادات' }).boundingBox();
  expect(homeTab.x).toBeGreaterThan(settingsTab.x);
});

test('the dark theme is remembered', async ({ app, page }) => {
  await app.open('/settings');
  await app.choose('Dark');
  await app.restart();
  await expect(page.getByRole('tablist')).toHaveCSS('background-color', 'rgb(22, 31, 51)');
});

test('Delete my data leaves only the cached content', async ({ app, page }) => {
  await app.open('/trip?from=maadi&to=dokki');
  await app.press('Save trip');
  await app.openTab('Settings');
  await app.choose('Dark');
  await app.deleteItem();
  await expect(app.getText('Your data was deleted')).toBeVisible();
  const keys = await page.evaluate(() => Object.keys(localStorage));
  expect(keys.filter((key) => !key.startsWith('raseef/cache/'))).toEqual([]);
});

test('the credits name the data sources', async ({ app }) => {
  await app.open('/settings');
  await app.press(/^Credits/);
  await expect(app.getText(/OpenStreetMap contributors/)).toBeVisible();
});

for (const path of [
  '/no-such-page',
  '/station/none',
  '/article/none',
  '/tenders/none',
  '/video/none',
]) {
  test(`the bad link ${path} offers a way Home`, async ({ app }) => {
    await app.open(path);
    await app.press('Go to Home');
    await expect(app.getText('Where to?')).toBeVisible();
  });
}
