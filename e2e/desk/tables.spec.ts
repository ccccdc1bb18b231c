import { expect } from '../support/fixtures';
import { test } from './desk-fixtures';

function createFinesCsv(amount: string) {
  const buffer = Buffer.from(`ID;Violation;Amount\nnew-fine;Cycling on a platform;${amount}`);
  return { name: 'fines.csv', mimeType: 'text/csv', buffer };
}

test('the downloaded workbook changes nothing when it is uploaded', async ({ desk, page }) => {
  await desk.signIn('/tables');
  const download = page.waitForEvent('download');
  await desk.press('Download workbook');
  await desk.pickFile(await (await download).path());
  await expect(page.getByRole('dialog')).toContainText('Nothing would change');
});

test('a problem names its sheet, row, column and value', async ({ desk, page }) => {
  await desk.signIn('/tables');
  await desk.pickFile(createFinesCsv('fifty'));
  await expect(page.getByRole('alert')).toContainText(
    /"fines.csv", row 2, column C "Amount".*"fifty"/,
  );
});

test('a table published by mistake is undone from the history', async ({ desk, page }) => {
  const { fines } = await desk.getBundle();
  await desk.signIn('/tables');
  await desk.pickFile(createFinesCsv('٥٠'));
  await expect(page.getByRole('dialog')).toContainText('Cycling on a platform: 50 EGP');
  await expect(desk.getControl('Publish')).toBeInViewport();
  await desk.publish();

  await desk.press('Menu');
  await desk.press('History');
  await desk.getControl('Restore').first().click();
  await desk.publish();
  expect((await desk.getBundle()).fines).toEqual(fines);
});

test('a page that failed to load can be tried again', async ({ desk, page }) => {
  await page.route('**/publishing/content', (route) => route.abort(), { times: 1 });
  await desk.signIn('/tables');
  await desk.press('Try again');
  await expect(page.getByText('Rows in each table')).toBeVisible();
});
