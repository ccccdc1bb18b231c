import { createNotice, createSpecOnlyBundleJson } from '@raseef/shared/testing';
import { expect, test } from '../support/fixtures';
import { removeHelwan } from '../support/remove-station';

const PLANS = 'Plans that cover this trip';

test('acceptance 7: three zones list only plans that cover them, and are saved', async ({
  app,
}) => {
  await app.open('/zones');
  await app.pickStation('From', 'Maadi');
  await app.pickStation('To', 'Sadat');
  await expect(app.getByTestId('zone-route')).toContainText(/^3 zonesZone 7.*Zone 2.*Zone 1/);
  await expect(app.getGroup(PLANS).getByText(/zones?$/)).toHaveText([
    'Up to 4 zones',
    'Up to 6 zones',
    'Up to 4 zones',
    'Up to 6 zones',
  ]);
  await app.press('Save to history');
  await app.restart();
  await expect(app.getGroup('History')).toContainText('Maadi → Sadat3 zones');
});

test('a trip beyond every plan says so', async ({ app }) => {
  await app.serveChanges(({ subscriptionPlans }) => ({
    subscriptionPlans: subscriptionPlans.filter(({ zones }) => zones <= 2),
  }));
  await app.open('/zones?from=maadi&to=sadat');
  await expect(app.getText('No plan covers this trip')).toBeVisible();
});

test('plans of an unlisted category are shown as written', async ({ app }) => {
  await app.serveBundle(createSpecOnlyBundleJson());
  await app.open('/zones?from=s1&to=s5');
  await expect(app.getGroup(PLANS)).toContainText('Monthly · Public');
});

test('zones are counted on the ordinary route during a closure', async ({ app }) => {
  await app.serveChanges(() => ({ notices: [createNotice('stationClosed', ['sadat'])] }));
  await app.open('/zones?from=maadi&to=sadat', { now: '2027-03-01T10:00:00Z' });
  await expect(app.getText('3 zones')).toBeVisible();
});

test('a trip leads to a comparison of a pass with tickets', async ({ app }) => {
  await app.open('/trip?from=maadi&to=dokki');
  await app.press(/^Is a pass cheaper/);
  await expect(app.getText('Tickets cost 6 EGP less than a monthly pass')).toBeVisible();
  await expect(app.getText(/cheaper from 11 rides a week/)).toBeVisible();
  await app.press('More rides');
  await expect(app.getText('A monthly pass saves you 54 EGP')).toBeVisible();
});

test.describe('a saved calculation', () => {
  test.beforeEach(async ({ app }) => {
    await app.open('/zones?from=helwan&to=maadi');
    await app.press('Save to history');
  });

  test('can be reopened', async ({ app }) => {
    await app.restart('/zones');
    await app.press(/^Helwan → Maadi/);
    await expect(app.getByTestId('zone-route')).toContainText('2 zones');
  });

  test('can only be deleted once its station has gone', async ({ app }) => {
    await app.serveChanges(removeHelwan);
    await app.restart('/zones');
    await expect(app.getText('Unavailable')).toBeVisible();
    await app.deleteItem();
    await expect(app.getGroup('History')).toBeHidden();
  });
});

test('a ticket tier gives both the stop count and the number on the poster', async ({
  app,
  page,
}) => {
  await app.open('/subscriptions');
  await expect(page.getByRole('listitem').first()).toHaveText(
    'Up to 8 stops9 stations on the poster10 EGP',
  );
});

test('the rider category chosen under Prices sets the fare of every trip', async ({ app }) => {
  await app.open('/subscriptions');
  await app.press(/^Rider category/);
  await app.choose('Seniors (60+)');
  await app.restart('/trip?from=maadi&to=dokki');
  await expect(app.getText('6 EGP')).toBeVisible();
});

test('a price published ahead takes over on time, offline', async ({ app, page }) => {
  await app.serveChanges(({ ticketTiers }) => ({
    ticketTiers: [
      ...ticketTiers,
      { id: 'flat', maxStations: 99, priceEGP: 13.5, validFrom: '2027-03-01T12:10' },
    ],
  }));
  await app.open('/trip?from=maadi&to=dokki', { now: '2027-03-01T10:00:00Z' });
  await expect(app.getText('12 EGP')).toBeVisible();
  await app.setAirplaneMode(true);
  await page.clock.fastForward('10:00');
  await expect(app.getText('13.50 EGP')).toBeVisible();
});

test('an office leads to its station', async ({ app, page }) => {
  await app.open('/subscriptions');
  await app.openTab('Offices');
  await app.press(/^Ain Shams office/);
  await expect(page).toHaveURL(/station\/ain-shams/);
});

for (const tab of ['Smart card', 'Wallet']) {
  test(`${tab} is shown as numbered steps`, async ({ app, page }) => {
    await app.open('/subscriptions');
    await app.openTab(tab);
    await expect(page.getByRole('listitem').nth(1)).toHaveText(/^2[A-Z]/);
  });
}

for (const [query, expectedText] of [
  ['التدخين', 'Smoking250 EGP'],
  ['١٠٥٠', '1,050 EGP'],
  ['expired subscription', 'Plus 300 EGP for each month.'],
]) {
  test(`fines are found by "${query}"`, async ({ app }) => {
    await app.open('/fines');
    await app.search(query);
    await expect(app.getByTestId('fine').filter({ hasText: expectedText })).toBeInViewport();
    await expect(app.getText('Using one ticket for a return trip')).toBeHidden();
  });
}
