import { expect, test } from '../support/fixtures';

const TEXT = 'The escalator at Opera has stopped.';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test.beforeEach(async ({ app, page }) => {
  await app.serveOutsidePages();
  await app.open('/complaints');
  await page.getByLabel('Subject').fill('Escalator');
  await page.getByLabel('Text').fill(TEXT);
});

test('acceptance 11: short text is refused, and valid text is copied and handed off', async ({
  app,
  page,
}) => {
  await page.getByLabel('Text').fill('Short');
  await app.press('Continue to portal');
  await expect(app.getText('Write at least 10 characters.')).toBeVisible();

  await page.getByLabel('Text').fill(TEXT);
  await app.press('Continue to portal');
  await expect(page.locator('iframe')).toHaveAttribute('src', 'https://www.shakwa.eg');
  await expect(app.getText('Nothing has been sent yet')).toBeVisible();
  expect(await app.readClipboard()).toBe(TEXT);
  await app.press('Back');
  await expect(app.getText('Handed off to the portal')).toBeVisible();
});

test('the counter trims spaces and counts an emoji as one character', async ({ app, page }) => {
  await page.getByLabel('Subject').fill('  👨‍👩‍👧🇪🇬  ');
  await expect(app.getText('2/80')).toBeVisible();
});

test('text over the limit is kept and refused', async ({ app, page }) => {
  await page.getByLabel('Text').fill('x'.repeat(2001));
  await expect(app.getText('Use at most 2000 characters.')).toBeVisible();
  await expect(app.getText('2001/2000')).toBeVisible();
});

test('a draft survives a restart', async ({ app, page }) => {
  await app.restart();
  await expect(page.getByLabel('Text')).toHaveValue(TEXT);
});

test('an earlier draft can be reopened', async ({ app, page }) => {
  await app.press('New message');
  await expect(page.getByLabel('Text')).toHaveValue('');
  await app.press(/^Escalator/);
  await expect(page.getByLabel('Text')).toHaveValue(TEXT);
});

test('deleting the open draft clears the form', async ({ app, page }) => {
  await app.deleteItem();
  await expect(page.getByLabel('Text')).toHaveValue('');
  await expect(app.getGroup('Your drafts')).toBeHidden();
});

test('offline, the message stays a draft', async ({ app }) => {
  await app.setAirplaneMode(true);
  await app.press('Continue to portal');
  await expect(app.getText('The portal needs an internet connection')).toBeVisible();
  await expect(app.getText('Draft')).toBeVisible();
});

test('when the copy fails, the message stays a draft', async ({ app, page }) => {
  await page.evaluate(() => {
    navigator.clipboard.writeText = () => Promise.reject(new Error('Denied'));
    document.execCommand = () => {
      throw new Error('Denied');
    };
  });
  await app.press('Continue to portal');
  await expect(app.getText('Your text could not be copied')).toBeVisible();
  await expect(app.getText('Draft')).toBeVisible();
});
