import { DAY_MS } from '@raseef/shared';
import {
  createEmptyListsBundleJson,
  createSpecOnlyBundleJson,
  createStarterBundleJson,
} from '@raseef/shared/testing';
import { expect, test } from '../support/fixtures';
import { SECTION_PATHS } from '../support/screens';

const OFFLINE_BANNER = 'Offline. Showing saved content.';

test('acceptance 8: fines and trips work offline, under a banner', async ({ app }) => {
  await app.open('/');
  await expect(app.getByTestId('section-tile')).toHaveCount(17);
  await app.setAirplaneMode(true);
  await app.restart();
  await expect(app.getText(OFFLINE_BANNER)).toBeVisible();

  await app.press('Fines');
  await expect(app.getByTestId('fine').first()).toContainText('50 EGP');
  await app.press('Back');
  await app.planTrip('Maadi', 'Dokki');
  await expect(app.getText('28 min')).toBeVisible();
});

test('acceptance 9: a first launch without a connection loads on Retry', async ({ app, page }) => {
  await page.route('**/bundle', (route) => route.abort('internetdisconnected'));
  await app.open('/');
  await expect(app.getText('Content needs an internet connection once')).toBeVisible();
  await page.unroute('**/bundle');
  await app.press('Retry');
  await expect(app.getText('Where to?')).toBeVisible();
});

test('a first launch in airplane mode opens its link on reconnecting', async ({ app }) => {
  await app.setAirplaneMode(true);
  await app.open('/trip?from=maadi&to=dokki');
  await expect(app.getButton('Retry')).toBeVisible();
  await app.setAirplaneMode(false);
  await expect(app.getText('28 min')).toBeVisible();
});

test('acceptance 12: an invalid newer bundle is logged and the cache is kept', async ({ app }) => {
  await app.serveBundle(createStarterBundleJson({ bundleVersion: 4 }));
  await app.open('/settings');
  await expect(app.getText('Version 4')).toBeVisible();

  const invalidBundle = createStarterBundleJson({ bundleVersion: 5 });
  delete invalidBundle.stations[0].lat;
  await app.serveBundle(invalidBundle);
  await app.press(/^Check now/);
  await expect(app.getText(/^The update could not be used/)).toBeVisible();
  await expect(app.getText('Version 4')).toBeVisible();
  await app.press(/^Error log/);
  await expect(app.getText(/^stations\[0\]\.lat/)).toBeVisible();
});

test('content is refreshed on return to the foreground', async ({ app }) => {
  await app.open('/fines');
  await expect(app.getByTestId('fine').first()).toBeVisible();
  await app.setForeground(false);
  await app.serveChanges(() => ({ fines: [{ id: 'new', violation: 'Skating', amountEGP: 7.5 }] }));
  await app.setForeground(true);
  await expect(app.getByTestId('fine')).toHaveText(['Skating7.50 EGP']);
});

test('a refresh with nothing new is a 304', async ({ app, page }) => {
  await app.open('/settings');
  const response = page.waitForResponse((candidate) => candidate.url().includes('/bundle/patch/'));
  await app.press(/^Check now/);
  expect((await response).status()).toBe(304);
});

test('content is stale after 7 days without a confirmation, and fresh after one', async ({
  app,
  page,
}) => {
  await app.open('/', { now: '2027-03-01T10:00:00Z' });
  await expect(app.getText('Where to?')).toBeVisible();
  await app.setAirplaneMode(true);
  await page.clock.fastForward(8 * DAY_MS);
  await expect(app.getText('Content may be out of date')).toBeVisible();
  await app.setAirplaneMode(false);
  await expect(app.getText('Content may be out of date')).toBeHidden();
});

const SPEC_ONLY_PATHS = [
  ...SECTION_PATHS,
  '/trip?from=s1&to=s5',
  '/zones?from=s1&to=s5',
  '/station/s2',
  '/article/safety',
  '/tenders/n1',
];

for (const [name, bundle] of Object.entries({
  'only the required fields': createSpecOnlyBundleJson(),
  'empty lists': createEmptyListsBundleJson(),
})) {
  test(`every screen works with a bundle that has ${name}`, async ({ app, page }) => {
    await app.serveBundle(bundle);
    await app.setPosition(30.05, 31.24);
    await app.open('/');
    await expect(app.getText('Where to?')).toBeVisible();
    for (const path of SPEC_ONLY_PATHS) {
      await app.followLink(path);
      for (const tab of [undefined, ...(await page.getByRole('main').getByRole('tab').all())]) {
        await tab?.click();
        await expect(page.locator('#root'), path).not.toContainText(
          /could not be shown|undefined|NaN|\{\{/,
        );
      }
    }
  });
}
