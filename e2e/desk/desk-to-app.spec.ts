import { expect } from '../support/fixtures';
import { PDF_FILE, test } from './desk-fixtures';

test('closing Sadat in five interactions re-routes a trip in the app', async ({
  app,
  desk,
  page,
}) => {
  const tripPath = '/trip?from=maadi&to=dokki';
  await app.open(tripPath, { apiUrl: desk.api.url });
  await expect(app.getText('28 min')).toBeVisible();

  await desk.signIn();
  await desk.press('Close a station');
  await expect(desk.getInput('Stations')).toBeFocused();
  await page.keyboard.type('tahrir');
  await page.getByRole('option', { name: /^Sadat/ }).click();
  await desk.press('Review');
  await expect(page.getByRole('dialog')).toContainText(
    /Of 6,972 possible trips, [1-9][\d,]* change route/,
  );
  await desk.publish();

  await app.restart(tripPath);
  await expect(app.getText('Sadat station is closed')).toBeVisible();
  await expect(app.getText(/^Change at Al-Shohadaa instead/)).toBeVisible();
});

test('a tender published at the desk has its file downloaded in the app', async ({
  app,
  desk,
  page,
}) => {
  await desk.signIn('/tenders');
  await desk.press('New tender');
  await desk.getInput('Reference').fill('ECM-40/2027');
  await desk.getInput('Title in English').fill('Platform doors');
  await desk.getInput('Description in English').fill('Supply and fit platform doors.');
  await desk.getInput('Document price (EGP)').fill('١٥٠٠');
  await desk.fillDate('Closing date', '2099-03-01');
  await desk.pickFile(PDF_FILE);
  await expect(page.getByText('3 KB')).toBeVisible();
  await desk.reviewAndPublish();

  await app.open('/tenders', { apiUrl: desk.api.url });
  await app.getText('Platform doors').click();
  const viewerUrl = await app.pressExternalLink('Download');
  const downloadedText = await page.evaluate(async (url) => (await fetch(url)).text(), viewerUrl);
  expect(downloadedText).toBe(PDF_FILE.buffer.toString());
});
