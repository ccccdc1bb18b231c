import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app, page }) => {
  await page.addInitScript(() => {
    window.vibrationCount = 0;
    navigator.vibrate = () => Boolean((window.vibrationCount += 1));
  });
  await app.open('/trip?from=maadi&to=dokki', { now: '2027-01-20T10:00:00Z' });
  await app.press('Start trip');
  await expect(app.getByTestId('ride-position')).toContainText('Next stationHadayek El-Maadi');
});

test('the guide advances on segment times', async ({ app, page }) => {
  await page.clock.fastForward('02:30');
  await expect(app.getByTestId('ride-position')).toContainText('Dar El-Salam');
  await expect(app.getText('9 stops left')).toBeVisible();
});

test('one stop before the change it vibrates once and announces', async ({ app, page }) => {
  await page.clock.fastForward('17:35');
  await expect(app.getAnnouncements()).toContainText(
    'Get off at the next stop, Sadat. Then change to Line 2 towards El-Mounib.',
  );
  expect(await page.evaluate(() => window.vibrationCount)).toBe(1);
});

test('one tap corrects the position', async ({ app }) => {
  await app.press('I am here: Opera');
  await expect(app.getText('Get off at the next stop, Dokki.')).toBeVisible();
});

test('the guide catches up after the app was in the background', async ({ app, page }) => {
  await app.setForeground(false);
  await page.clock.setSystemTime('2027-01-20T10:21:00Z');
  await app.setForeground(true);
  await expect(app.getByTestId('ride-position')).toContainText('Change hereSadat');
});

test('the guide resumes after a restart', async ({ app, page }) => {
  await page.clock.setSystemTime('2027-01-20T10:31:00Z');
  await app.restart('/');
  await expect(app.getByTestId('ride-position')).toContainText('You have arrivedDokki');
});

test('a closed guide reopens from Home', async ({ app }) => {
  await app.press('Close');
  await app.openTab('Home');
  await app.press(/^Trip in progress/);
  await expect(app.getByTestId('ride-position')).toBeVisible();
});

test('an ended trip does not return after a restart', async ({ app }) => {
  await app.press('End trip');
  await app.restart('/');
  await expect(app.getByTestId('ride-position')).toBeHidden();
});
