import { expect, test } from '../support/fixtures';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('acceptance 1: a trip on one line lists its stations and sums its segments', async ({
  app,
}) => {
  await app.open('/');
  await app.planTrip('Helwan', 'Hadayek Helwan');
  await expect(app.getByTestId('trip-leg')).toHaveCount(1);
  await expect(app.getByTestId('trip-station')).toHaveCount(5);
  // 3.3 + 1.7 + 2.3 + 4.1 minutes
  await expect(app.getByTestId('trip-summary')).toContainText(/^11 min.*4 stops/);
});

test('acceptance 2: a transfer is marked and costs transferMinutes', async ({ app }) => {
  await app.open('/trip');
  await app.planTrip('Maadi', 'Stadium');
  await expect(app.getByTestId('trip-change')).toHaveText('Change trains · 5 min');
  await expect(app.getByTestId('trip-summary')).toContainText(
    /^42 min.*15 EGP16 stops1 change4 zones$/,
  );
});

test('acceptance 3: the same station gives a message and no result', async ({ app }) => {
  await app.open('/trip');
  await app.planTrip('Dokki', 'Dokki');
  await expect(app.getText('Same station')).toBeVisible();
  await expect(app.getByTestId('trip-summary')).toHaveCount(0);
});

test('Plan asks for a missing station', async ({ app }) => {
  await app.open('/');
  await app.press('Plan');
  await expect(app.getText('Choose a start and a destination first.')).toBeVisible();
});

test('a landmark leads to its station in the picker', async ({ app }) => {
  await app.open('/trip');
  await app.press(/^To:/);
  await app.search('Egyptian Museum');
  await app
    .getButton(/Egyptian Museum/)
    .first()
    .click();
  await expect(app.getButton('To: Sadat')).toBeVisible();
});

test('the picker lists a line in both scripts', async ({ app }) => {
  await app.open('/trip');
  await app.press(/^To:/);
  await app.openTab('Line 2');
  await app.press(/^Shubra El-Kheima شبرا الخيمة/);
  await expect(app.getButton('To: Shubra El-Kheima')).toBeVisible();
});

test('Swap reverses a planned trip', async ({ app }) => {
  await app.open('/trip?from=maadi&to=dokki');
  await app.press('Swap');
  await expect(app.getByTestId('trip-station').first()).toContainText(
    'DokkiTowards Shubra El-Kheima',
  );
});

test('a leg on the trunk names both branches', async ({ app }) => {
  await app.open('/trip?from=attaba&to=maspero');
  await expect(app.getText('Towards Rod El-Farag Corridor or Cairo University')).toBeVisible();
});

test('another route is offered with its advantage', async ({ app }) => {
  await app.open('/trip?from=omm-el-masryeen&to=imbaba');
  await expect(app.getByTestId('trip-change')).toHaveCount(2);
  await app.choose(/^Fewer changes/);
  await expect(app.getByTestId('trip-change')).toHaveCount(1);
});

test('Open in map passes both stations in ASCII digits, in Arabic too', async ({ app }) => {
  await app.open('/trip?from=maadi&to=dokki', { language: 'ar' });
  expect(await app.pressExternalLink('تطبيق الخرائط')).toContain(
    'origin=29.96030,31.25765&destination=30.03844,31.21221',
  );
});

test('Share sends readable directions', async ({ app, page }) => {
  await page.addInitScript(() => {
    navigator.share = ({ text }) => navigator.clipboard.writeText(`shared: ${text}`);
  });
  await app.open('/trip?from=maadi&to=dokki');
  await app.press('Share');
  await expect
    .poll(() => app.readClipboard())
    .toBe(
      [
        'shared: Maadi → Dokki',
        '28 min, 10 stops, 12 EGP',
        'At Maadi, take Line 1 towards New El-Marg. Ride 8 stops and get off at Sadat.',
        'Change at Sadat to Line 2 towards El-Mounib. Ride 2 stops and get off at Dokki.',
      ].join('\n'),
    );
});

test('a screen reader hears the trip as directions', async ({ app }) => {
  await app.open('/');
  await app.planTrip('Maadi', 'Dokki');
  await expect(app.getAnnouncements()).toContainText(
    'Change at Sadat to Line 2 towards El-Mounib.',
  );
});

test('a link with an unknown station leaves the planner usable', async ({ app }) => {
  await app.open('/trip?from=maadi&from=giza&to=constructor');
  await expect(app.getText('Station not found')).toBeVisible();
  await app.pickStation('To', 'Dokki');
  await expect(app.getText('28 min')).toBeVisible();
});
