import { expect, test } from '../support/fixtures';

function serveArticle(app, body, imageUrls = []) {
  return app.serveChanges(() => ({
    articles: [
      {
        id: 'a',
        section: 'info',
        title: 'Title',
        body,
        date: '2027-01-01',
        imageUrls,
        imageDescriptions: ['A train'],
      },
    ],
  }));
}

test('a project opens from the list with its picture', async ({ app, page }) => {
  await app.open('/projects');
  await app.press(/^New air-conditioned trains/);
  await expect(page).toHaveURL(/article\/new-trains/);
  await expect(page.getByRole('main').locator('img').first()).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
});

test('an Info article renders Markdown headings', async ({ app, page }) => {
  await app.open('/info');
  await app.press(/^Which ticket do I need/);
  await expect(page.getByRole('heading', { name: 'Counting stations' })).toBeVisible();
});

test("a Safety article separates do's from don'ts", async ({ app }) => {
  await app.open('/safety');
  await app.getByTestId('article').first().click();
  await expect(app.getGroup('Do')).toBeVisible();
  await expect(app.getGroup('Don’t')).toBeVisible();
});

test('Accessibility lists the articles and stations of a feature', async ({ app, page }) => {
  await app.serveChanges(({ stations }) => ({
    stations: stations.map((station) => ({
      ...station,
      accessibility: station.id === 'opera' ? ['elevator'] : [],
    })),
  }));
  await app.open('/accessibility');
  await app.choose('Elevators');
  await expect(app.getByTestId('article')).toHaveText([/elevators/]);
  await app.press(/^Opera/);
  await expect(page).toHaveURL(/station\/opera/);
});

test('raw HTML stays text', async ({ app }) => {
  await serveArticle(app, '<b>bold</b>');
  await app.open('/article/a');
  await expect(app.getText('<b>bold</b>')).toBeVisible();
});

test('only links with an allowed scheme can be opened', async ({ app, page }) => {
  await serveArticle(
    app,
    '[web](https://example.org) [call](tel:16048) [plain](http://example.org) [app](intent://scan)',
  );
  await app.open('/article/a');
  await expect(page.getByRole('link')).toHaveText(['web', 'call']);
});

test('an image on another host is never loaded', async ({ app, page }) => {
  await serveArticle(app, '![A tracker](https://example.org/pixel.png)');
  await app.open('/article/a');
  await expect(page.getByRole('img', { name: 'A tracker' })).toBeVisible();
  await expect(page.locator('img')).toHaveCount(0);
});

test('a missing image leaves a placeholder', async ({ app, page }) => {
  await serveArticle(app, 'Body', ['/media/missing.jpg']);
  await app.open('/article/a');
  await expect(page.getByRole('img', { name: 'A train' }).locator('svg')).toBeVisible();
});

test('text that exists only in Arabic keeps its direction in English', async ({ app }) => {
  await serveArticle(app, 'نص بالعربية فقط.');
  await app.open('/article/a');
  await expect(app.getText('نص بالعربية فقط.')).toHaveCSS('text-align', 'right');
});
