import { expect, test } from '../support/fixtures';
import { removeHelwan } from '../support/remove-station';

test.beforeEach(async ({ app }) => {
  await app.open('/trip?from=helwan&to=dokki');
  await app.press('Save trip');
  await expect(app.getGroup('Saved trips')).toContainText('Helwan → Dokki');
});

test('acceptance 4: saving, renaming and deleting each survive a restart', async ({
  app,
  page,
}) => {
  await app.restart();
  await app.press(/^Rename/);
  await page.getByLabel('Trip name').fill('Work');
  await app.press('Save');
  await expect(app.getGroup('Saved trips')).toContainText('Work');

  await app.restart();
  await expect(app.getGroup('Saved trips')).toContainText('Work');
  await app.deleteItem();
  await expect(app.getText('No saved trips yet')).toBeVisible();

  await app.restart();
  await expect(app.getText('No saved trips yet')).toBeVisible();
});

test('a name over 40 characters is refused', async ({ app, page }) => {
  await app.press(/^Rename/);
  await page.getByLabel('Trip name').fill('x'.repeat(41));
  await app.press('Save');
  await expect(app.getText('Use 1 to 40 characters.')).toBeVisible();
});

test('a saved trip is one tap from Home', async ({ app }) => {
  await app.restart('/');
  await app.press(/^Helwan → Dokki/);
  await expect(app.getByTestId('trip-summary')).toContainText('56 min');
});

test('a trip whose station has gone is unavailable until the station returns', async ({ app }) => {
  await app.serveChanges(removeHelwan);
  await app.restart('/trip');
  await expect(app.getText('Unavailable')).toBeVisible();
  await expect(app.getGroup('Saved trips').getByRole('button')).toHaveAccessibleName(
    'Delete Helwan → Dokki',
  );

  await app.serveChanges(() => ({}));
  await app.restart();
  await expect(app.getButton(/^Helwan → Dokki/)).toBeVisible();
});

test('a save that fails says so', async ({ app, page }) => {
  await app.press('Swap');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });
  await app.press('Save trip');
  await expect(app.getText(/^Could not save/)).toBeVisible();
});

test.describe('reordering', () => {
  const REVERSED_ORDER = /Dokki → Helwan.*Helwan → Dokki/;

  test.beforeEach(async ({ app }) => {
    await app.press('Swap');
    await app.press('Save trip');
    await app.restart('/trip');
    await app.press('Reorder');
  });

  test('works with buttons and is remembered', async ({ app }) => {
    await app.press('Move Dokki → Helwan up');
    await app.restart('/trip');
    await expect(app.getGroup('Saved trips')).toContainText(REVERSED_ORDER);
  });

  test('works by dragging', async ({ app }) => {
    const handles = app.getByTestId('drag-handle');
    await handles.first().dragTo(handles.last(), { steps: 10 });
    await app.press('Back');
    await expect(app.getGroup('Saved trips')).toContainText(REVERSED_ORDER);
  });
});
