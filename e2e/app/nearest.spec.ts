import { expect, test } from '../support/fixtures';

const BESIDE_DOKKI = [30.039, 31.213] as const;

test('acceptance 5: a denied permission shows a message, a settings link and a search', async ({
  app,
  page,
}) => {
  await app.open('/nearest');
  await expect(app.getText('Location permission is off')).toBeVisible();
  await expect(app.getButton('Open settings')).toBeVisible();
  await app.search('tahrir');
  await app.press(/^Sadat/);
  await expect(page).toHaveURL(/station\/sadat/);
});

test('acceptance 6: the station beside the rider is first of five', async ({ app }) => {
  await app.setPosition(...BESIDE_DOKKI);
  await app.open('/nearest');
  await expect(app.getByTestId('nearest-stations')).toContainText(/^Dokki100 m/);
  await expect(app.getButton(/^Start a trip from/)).toHaveCount(5);
});

test('the list loads when the rider returns having granted permission', async ({ app }) => {
  await app.open('/nearest');
  await expect(app.getButton('Open settings')).toBeVisible();
  await app.setForeground(false);
  await app.setPosition(...BESIDE_DOKKI);
  await app.setForeground(true);
  await expect(app.getByTestId('nearest-stations')).toContainText('Dokki');
});

test('one tap starts a trip at a nearby station', async ({ app }) => {
  await app.setPosition(...BESIDE_DOKKI);
  await app.open('/nearest');
  await app.press('Start a trip from Dokki');
  await expect(app.getButton('From: Dokki')).toBeVisible();
});

test('the picker offers the nearest station as an origin', async ({ app }) => {
  await app.setPosition(...BESIDE_DOKKI);
  await app.open('/trip');
  await app.press(/^From:/);
  await app.press('Nearest to me');
  await expect(app.getButton('From: Dokki')).toBeVisible();
});

test('the step-free filter leaves out stations with steps and unsurveyed ones', async ({
  app,
  page,
}) => {
  await app.setPosition(29.85, 31.334);
  await app.open('/nearest');
  await page.getByRole('switch', { name: 'Step-free only' }).click();
  await expect(app.getButton(/^Start a trip from (Ain )?Helwan$/)).toHaveCount(0);
  await expect(app.getButton(/^Start a trip from/)).toHaveCount(5);
});

test('an approximate position is flagged', async ({ app }) => {
  await app.setPosition(...BESIDE_DOKKI, 3000);
  await app.open('/nearest');
  await expect(app.getText('Your location is approximate')).toBeVisible();
});

test('a rider in Alexandria is told that the metro is far', async ({ app }) => {
  await app.setPosition(31.2, 29.92);
  await app.open('/nearest');
  await expect(app.getText('You are far from the Cairo Metro')).toBeVisible();
});

for (const [errorCode, message] of [
  [2, 'Location is turned off'],
  [3, 'We could not find your location'],
] as const) {
  test(`"${message}" offers a retry`, async ({ app, page }) => {
    await app.setPosition(...BESIDE_DOKKI);
    await page.addInitScript((code) => {
      navigator.geolocation.getCurrentPosition = (_onPosition, onError) => {
        // Only the first request fails.
        delete navigator.geolocation.getCurrentPosition;
        onError({ code });
      };
    }, errorCode);
    await app.open('/nearest');
    await expect(app.getText(message)).toBeVisible();
    await app.press('Retry');
    await expect(app.getByTestId('nearest-stations')).toContainText('Dokki');
  });
}
