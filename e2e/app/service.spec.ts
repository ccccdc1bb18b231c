import { createNotice } from '@raseef/shared/testing';
import { expect, test } from '../support/fixtures';

/** Noon in Cairo. */
const now = '2027-01-20T10:00:00Z';
const sadatClosure = createNotice('stationClosed', ['sadat'], { title: 'Sadat is closed' });

function serveNotices(app, ...notices) {
  return app.serveChanges(({ serviceHours }) => ({
    notices,
    serviceHours: serviceHours.filter((hours) => !hours.validUntil),
  }));
}

test.describe('notices', () => {
  for (const path of ['/', '/notices', '/station/sadat', '/trip?from=maadi&to=ghamra']) {
    test(`a closure shows at ${path}`, async ({ app }) => {
      await serveNotices(app, sadatClosure);
      await app.open(path, { now });
      await expect(app.getText('Sadat is closed')).toBeVisible();
    });
  }

  test('a closure reroutes a trip from its start to its end, offline', async ({ app, page }) => {
    await serveNotices(app, {
      ...sadatClosure,
      startsAt: '2027-01-20T12:10',
      endsAt: '2027-01-20T12:20',
    });
    await app.open('/trip?from=maadi&to=dokki', { now });
    await expect(app.getText('28 min')).toBeVisible();
    await app.setAirplaneMode(true);
    await page.clock.fastForward('10:00');
    await expect(
      app.getText('Change at Al-Shohadaa instead. It takes 38 min; usually 28 min.'),
    ).toBeVisible();
    await page.clock.fastForward('10:00');
    await expect(app.getText('28 min')).toBeVisible();
  });

  test('directions do not count a closed station as a stop', async ({ app }) => {
    await serveNotices(app, sadatClosure);
    await app.open('/trip?from=saad-zaghloul&to=orabi', { now });
    await expect(app.getAnnouncements()).toContainText(
      'The train passes Sadat without stopping. Ride 2 stops and get off at Orabi.',
    );
  });

  test('a closure that begins during a ride shows in the ride guide', async ({ app, page }) => {
    await serveNotices(app, { ...sadatClosure, startsAt: '2027-01-20T12:05' });
    await app.open('/trip?from=maadi&to=dokki', { now });
    await app.press('Start trip');
    await page.clock.fastForward('05:00');
    await expect(page.getByRole('dialog')).toContainText('Sadat is closed');
  });

  test('an open app learns of a closure within minutes', async ({ app, page }) => {
    await serveNotices(app);
    await app.open('/', { now });
    await expect(app.getText('No disruptions reported')).toBeVisible();
    await serveNotices(app, sadatClosure);
    await page.clock.fastForward('03:00');
    await expect(app.getText('Sadat is closed')).toBeVisible();
  });

  test('old data never claims that service is normal', async ({ app, page }) => {
    await serveNotices(app);
    await app.open('/', { now });
    await expect(app.getText('No disruptions reported')).toBeVisible();
    await page.route('**/bundle', (route) => route.abort());
    await page.clock.fastForward('02:01:00');
    await expect(
      app.getButton('Current service is not known Last checked 2 hours ago'),
    ).toBeVisible();
  });

  test('a closed destination offers the nearest open stations', async ({ app }) => {
    await serveNotices(app, sadatClosure);
    await app.open('/trip?from=maadi&to=sadat', { now });
    await app.press(/^Saad Zaghloul 870 m from Sadat/);
    await expect(app.getText('18 min')).toBeVisible();
  });

  test('a closed section that leaves no route says why', async ({ app }) => {
    await serveNotices(
      app,
      createNotice('sectionClosed', ['maadi', 'dar-el-salam'], {
        lineId: 'line-1',
        title: 'Track work',
      }),
    );
    await app.open('/trip?from=helwan&to=sadat', { now });
    await expect(app.getText('No route during this closure')).toBeVisible();
    await expect(app.getText('Track work')).toBeVisible();
  });

  test('a saved trip shows that it is affected', async ({ app }) => {
    await serveNotices(app, sadatClosure);
    await app.open('/trip?from=maadi&to=dokki', { now });
    await app.press('Save trip');
    await expect(app.getGroup('Saved trips')).toContainText('Affected: route changed');
  });
});

test.describe('step-free trips', () => {
  test('an elevator outage changes the route, and the preference is remembered', async ({
    app,
    page,
  }) => {
    await serveNotices(app, createNotice('elevatorOut', ['nasser']));
    await app.open('/trip?from=maadi&to=stadium', { now });
    await expect(app.getByTestId('trip-summary')).toContainText('42 min');
    await page.getByRole('switch', { name: 'Step-free' }).click();
    await app.restart();
    await expect(
      app.getText('The elevator at Nasser is out of service. It takes 47 min; usually 42 min.'),
    ).toBeVisible();
  });

  test('where none exists, the obstacle, nearby stations and the help line are shown', async ({
    app,
  }) => {
    await app.open('/trip?from=helwan&to=maadi', { now, stepFree: true });
    await expect(app.getText(/^Helwan has steps/)).toBeVisible();
    await expect(app.getGroup('Nearest step-free starts').getByRole('button')).toHaveCount(3);
    await expect(app.getButton(/^Metro hotline/)).toBeVisible();
    await expect(app.getText('Not confirmed step-free')).toBeVisible();
  });
});

test.describe('hours', () => {
  test.beforeEach(({ app }) => serveNotices(app));

  test('station detail estimates the first and last trains', async ({ app }) => {
    await app.open('/station/maadi', { now });
    await expect(app.getGroup('First and last trains')).toContainText(
      /Towards New El-MargFirst\s05:42 · Last\s00:07.*Estimates/,
    );
  });

  test('the arrival is in Cairo summer time', async ({ app }) => {
    await app.open('/trip?from=maadi&to=dokki', { now: '2027-07-01T09:00:00Z' });
    await expect(app.getText('Arrive about 12:28')).toBeVisible();
  });

  test('a trip at night warns that the metro is shut', async ({ app }) => {
    await app.open('/trip?from=maadi&to=dokki', { now: '2027-01-20T00:30:00Z' });
    await expect(app.getText('The first train leaves Maadi at about 05:42.')).toBeVisible();
  });

  test('a chosen late departure warns of a missed connection', async ({ app, page }) => {
    await app.open('/trip?from=helwan&to=dokki', { now });
    await app.press('Leave now');
    await app.choose('23');
    await app.choose('35');
    await app.press('Leave at 23:35');
    await expect(page.getByRole('region')).toContainText(
      'The last train on Line 2 leaves Sadat at about 00:13',
    );
  });
});
