import { expect, test } from '../support/fixtures';
import { removeHelwan } from '../support/remove-station';

test('station detail shows what is at and around the station', async ({ app, page }) => {
  await app.open('/station/sadat');
  await expect(page.getByRole('main')).toContainText(/السادات.*Line 1.*Line 2.*Interchange/);
  await expect(app.getGroup('Nearby landmarks')).toContainText(/Egyptian Museum.*420 m/);
  await expect(app.getGroup('Neighbouring stations').getByRole('button')).toHaveCount(4);
  await expect(app.getGroup('Subscription office')).toContainText('07:00');
  await expect(app.getText(/30\.04414, 31\.23442/)).toBeVisible();
});

test('an unsurveyed station reads "No information"', async ({ app }) => {
  await app.open('/station/ain-helwan');
  await expect(app.getGroup('Accessibility')).toContainText('FacilitiesNo information');
});

test('From here and To here fill the planner', async ({ app }) => {
  await app.open('/station/maadi');
  await app.press('From here');
  await expect(app.getButton('From: Maadi')).toBeVisible();
  await app.openTab('Home');
  await app.press('Landmarks');
  await app.search('Cairo Tower');
  await app.press(/^Cairo Tower/);
  await app.press('To here');
  await expect(app.getByTestId('trip-station').last()).toContainText('Opera');
});

test("Directions passes the station and not the rider's position", async ({ app }) => {
  await app.open('/station/sadat');
  expect(await app.pressExternalLink('Directions')).toBe(
    'https://www.google.com/maps/dir/?api=1&destination=30.04414,31.23442',
  );
});

test.describe('a favourite', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open('/station/helwan');
    await page.getByRole('switch', { name: 'Favourite' }).click();
    await app.press('Back');
  });

  test('shows on Home', async ({ app }) => {
    await expect(app.getGroup('Favourite stations')).toContainText('Helwan');
  });

  test('leads the picker', async ({ app, page }) => {
    await app.press(/^To:/);
    await expect(page.getByRole('dialog').getByRole('heading', { level: 3 }).first()).toHaveText(
      'Favourite stations',
    );
  });

  test('can only be deleted once its station has gone', async ({ app }) => {
    await app.serveChanges(removeHelwan);
    await app.restart();
    await expect(app.getText('Unavailable')).toBeVisible();
    await app.deleteItem();
    await expect(app.getGroup('Favourite stations')).toBeHidden();
  });
});

test('a distant landmark is marked too far to walk', async ({ app }) => {
  await app.open('/landmarks');
  await app.search('اهرامات');
  await expect(app.getButton(/^Pyramids of Giza/)).toContainText(
    '7.4 km from Sakiat MekkyToo far to walk',
  );
});

test('landmarks are filtered by category', async ({ app }) => {
  await app.open('/landmarks');
  await app.press('Category: All');
  await app.choose('Transport');
  await expect(app.getButton(/ from /)).toHaveCount(4);
});
