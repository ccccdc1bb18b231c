import { readFile } from 'node:fs/promises';
import { expect, test } from '../support/fixtures';

const TENDER_PATH = '/tenders/escalator-maintenance';

function serveTender(app, getChanges = (_tender) => ({})) {
  return app.serveChanges(({ tenders: [tender] }) => ({
    tenders: [{ ...tender, files: tender.files.slice(0, 1), ...getChanges(tender) }],
  }));
}

function listStoredFiles(page) {
  return page.evaluate(async () => {
    const awaitRequest = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await awaitRequest(indexedDB.open('keyval-store'));
    return database.objectStoreNames.length === 0
      ? []
      : awaitRequest(database.transaction('keyval').objectStore('keyval').getAllKeys());
  });
}

test.describe('the list', () => {
  test('is filtered by status, with a passed deadline counted as closed', async ({ app }) => {
    await app.open('/tenders');
    await app.choose('Open');
    await expect(app.getByTestId('tender')).toHaveText([/ECM-12\/2027/, /end of day/]);
  });

  test('is searched by reference', async ({ app }) => {
    await app.open('/tenders');
    await app.search('ECM-12');
    await expect(app.getByTestId('tender')).toHaveText([/Escalator maintenance/]);
  });

  test('closes a tender at the end of its day in Cairo, offline', async ({ app, page }) => {
    await serveTender(app, () => ({ closingDate: '2027-03-01' }));
    await app.open('/tenders', { now: '2027-03-01T21:50:00Z' });
    await expect(app.getByTestId('tender')).toContainText('OpenUnder an hour left');
    await app.setAirplaneMode(true);
    await page.clock.fastForward('10:00');
    await expect(app.getByTestId('tender')).toContainText(/^Closed/);
  });
});

test('Add to calendar hands over an event that ends at the deadline', async ({ app, page }) => {
  await serveTender(app, () => ({ closingDate: '2099-03-01T12:00' }));
  await app.open(TENDER_PATH);
  const download = page.waitForEvent('download');
  await app.press('Add to calendar');
  expect(await readFile(await (await download).path(), 'utf8')).toContain('DTEND:20990301T100000Z');
});

test.describe('a download', () => {
  test.beforeEach(async ({ app }) => {
    await serveTender(app);
    await app.open(TENDER_PATH);
  });

  test('acceptance 10: opens, is marked, and is removed on delete', async ({ app, page }) => {
    const viewerUrl = await app.pressExternalLink('Download');
    expect(await page.evaluate(async (url) => (await fetch(url)).text(), viewerUrl)).toMatch(
      /^%PDF/,
    );
    await app.restart();
    await expect(app.getText('Downloaded')).toBeVisible();
    await app.deleteItem();
    await expect(app.getText('Downloaded')).toBeHidden();
    expect(await listStoredFiles(page)).toEqual([]);
  });

  test('that is short leaves nothing and succeeds on Retry', async ({ app, page }) => {
    await page.route(
      '**/*.pdf',
      (route) => route.fulfill({ body: '%PDF', headers: { 'Access-Control-Allow-Origin': '*' } }),
      { times: 1 },
    );
    await app.press('Download');
    await expect(app.getText('The download failed')).toBeVisible();
    await app.pressExternalLink('Retry');
    expect(await listStoredFiles(page)).toHaveLength(1);
  });

  test('can be cancelled while its progress shows', async ({ app, page }) => {
    await page.route('**/*.pdf', () => {});
    await app.press('Download');
    await expect(page.getByRole('progressbar')).toBeVisible();
    await app.press('Cancel');
    await expect(app.getButton('Retry')).toBeVisible();
    expect(await listStoredFiles(page)).toEqual([]);
  });

  test('continues after the rider leaves the screen', async ({ app, page }) => {
    const heldRoute = new Promise((resolve) => page.route('**/*.pdf', resolve));
    await app.press('Download');
    await app.press('Back');
    await (await heldRoute).continue();
    await expect(app.getText(/^Downloaded: /)).toBeVisible();
  });

  test('is refused without 10 MB to spare', async ({ app, page }) => {
    await page.evaluate(() => {
      navigator.storage.estimate = async () => ({ quota: 10_000_000, usage: 0 });
    });
    await app.press('Download');
    await expect(app.getText('Not enough free space')).toBeVisible();
  });

  test('says when the operator has replaced the file', async ({ app }) => {
    await app.pressExternalLink('Download');
    await serveTender(app, ({ files: [file, otherFile] }) => ({
      files: [{ ...otherFile, id: file.id }],
    }));
    await app.restart();
    await expect(app.getText('Replaced since you downloaded it')).toBeVisible();
  });

  test('of a withdrawn tender can still be deleted', async ({ app, page }) => {
    await app.pressExternalLink('Download');
    await app.serveChanges(() => ({ tenders: [] }));
    await app.restart('/tenders');
    await app.press('Downloaded files');
    await expect(app.getText('No longer published')).toBeVisible();
    await app.deleteItem();
    await expect.poll(() => listStoredFiles(page)).toEqual([]);
  });
});
