import { expect, test } from '../support/fixtures';

test('opening a screen moves the focus to its title', async ({ app, page }) => {
  await app.open('/');
  await app.press('Fines');
  await expect(page.getByRole('heading', { name: 'Fines' })).toBeFocused();
});

test('closing a picker returns the focus to its field', async ({ app }) => {
  await app.open('/trip');
  await app.pickStation('To', 'Dokki');
  await expect(app.getButton('To: Dokki')).toBeFocused();
});
