import { createStarterBundleJson } from '@raseef/shared/testing';
import { expect, test } from '../support/fixtures';
import { dragFingers } from '../support/touch';

test('press statements are listed first', async ({ app }) => {
  await app.open('/media');
  await expect(app.getByTestId('article')).toHaveCount(2);
});

test.describe('the photo viewer', () => {
  test.beforeEach(async ({ app }) => {
    await app.open('/media');
    await app.openTab('Gallery');
    await app.getByTestId('photo').first().click();
    await expect(app.getText(/^Photo 1 of/)).toBeVisible();
  });

  test('moves to the next photo on a swipe', async ({ app, page }) => {
    await dragFingers(page, [
      [
        { x: 300, y: 350 },
        { x: 60, y: 350 },
      ],
    ]);
    await expect(app.getText(/^Photo 2 of/)).toBeVisible();
  });

  test('zooms on a pinch', async ({ app, page }) => {
    await dragFingers(page, [
      [
        { x: 150, y: 350 },
        { x: 30, y: 350 },
      ],
      [
        { x: 210, y: 350 },
        { x: 330, y: 350 },
      ],
    ]);
    await expect
      .poll(async () => (await app.getByTestId('zoomable-content').boundingBox()).width)
      .toBeGreaterThan(500);
  });
});

test('a video opens in the embedded player', async ({ app, page }) => {
  await app.serveChanges(() => ({
    galleryItems: [
      {
        id: 'v',
        type: 'video',
        url: 'https://youtu.be/AAAAAAAAAAA',
        caption: 'Tour',
        date: '2027-01-01',
      },
    ],
  }));
  await app.open('/media');
  await app.openTab('Videos');
  await app.serveOutsidePages();
  await app.press(/^Tour/);
  await expect(page.locator('iframe')).toHaveAttribute(
    'src',
    /^https:\/\/www\.youtube-nocookie\.com\/embed\/AAAAAAAAAAA/,
  );
});

test('Contact dials the hotline', async ({ app }) => {
  await app.open('/contact');
  expect(await app.pressExternalLink(/^Metro hotline/)).toBe('tel:16048');
});

for (const path of ['/commercial', '/advertising']) {
  test(`${path} mails the marketing department`, async ({ app }) => {
    await app.open(path);
    expect(await app.pressExternalLink(/^Email marketing/)).toBe('mailto:marketing@example.org');
  });
}

test('a tenant is listed with its activity and station', async ({ app, page }) => {
  await app.serveChanges(() => ({
    guides: [],
    tenants: [{ id: 't', company: 'Kiosk Co', activity: 'Newspapers', stationId: 'opera' }],
  }));
  await app.open('/commercial');
  await app.press('Kiosk Co Newspapers Line 2 Opera');
  await expect(page).toHaveURL(/station\/opera/);
});

test.describe('without special channels', () => {
  test.beforeEach(({ app }) => app.serveBundle(createStarterBundleJson()));

  test('press contacts fall back to the general ones', async ({ app }) => {
    await app.open('/media');
    await app.openTab('Contact');
    await expect(app.getButton(/^Metro hotline/)).toBeVisible();
  });

  test('Videos has no channel button', async ({ app }) => {
    await app.open('/media');
    await app.openTab('Videos');
    await expect(app.getText('Nothing here yet')).toBeVisible();
  });
});
