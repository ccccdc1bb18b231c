import { expect } from '../support/fixtures';
import { PDF_FILE, test } from './desk-fixtures';

async function createPicture(page) {
  return { name: 'platform.png', mimeType: 'image/png', buffer: await page.screenshot() };
}

test('a wrong key is explained beside the field', async ({ desk, page }) => {
  await desk.signIn('/notices', 'wrong');
  await expect(page.getByRole('alert')).toContainText('That key is not recognised');
});

test('signing out forgets the key', async ({ desk, page }) => {
  await desk.signIn();
  await desk.press('Menu');
  await desk.press('Sign out');
  await expect(desk.getControl('Sign in')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(sessionStorage))).not.toContain(
    desk.api.publisherKey,
  );
});

test('a closed section is posted in Cairo time, extended and ended', async ({ desk, page }) => {
  const title = 'No trains between Helwan and Wadi Hof';
  const row = page.getByRole('listitem').filter({ hasText: title });
  await desk.signIn();
  await desk.press('Close a section');
  await desk.pickStation('Helwan');
  await desk.pickStation('وادي حوف');
  await desk.fillDate('Ends', '2099-01-20', '18:00');
  await desk.reviewAndPublish();

  await desk.pressInRow(title, 'Add an hour');
  await desk.publish();
  expect((await desk.getBundle()).notices[0]).toMatchObject({
    lineId: 'line-1',
    endsAt: '2099-01-20T17:00:00.000Z',
  });

  await desk.pressInRow(title, 'End now');
  await desk.publish();
  await expect(row).toContainText('Ended');
});

test('a notice starts by the server’s clock when the editor’s is wrong', async ({ desk, page }) => {
  await page.clock.setSystemTime('2098-01-01');
  await desk.signIn('/notices/new?kind=delay');
  await desk.reviewAndPublish();
  const [notice] = (await desk.getBundle()).notices;
  expect(Date.parse(notice.startsAt)).toBeLessThanOrEqual(Date.now());
});

test('a time typed without a day is today in Cairo', async ({ desk, page }) => {
  await desk.signIn('/notices/new');
  await desk.fillDate('Ends', '', '23:59');
  await expect(page.getByRole('group', { name: 'Ends' }).getByLabel('Day')).toHaveValue(
    new Date().toLocaleDateString('en-CA', { timeZone: 'Africa/Cairo' }),
  );
});

test('an abandoned upload does not hold up a notice', async ({ desk, page }) => {
  await page.route('**/publishing/media?*', () => undefined);
  await desk.signIn('/tenders/new');
  await desk.pickFile(PDF_FILE);
  await desk.press('Menu');
  await desk.press('Notices');
  await desk.press('Leave');
  await desk.press('Report a delay');
  await expect(desk.getControl('Review')).toBeEnabled();
});

test('an article in Arabic alone is added with a picture, then removed', async ({ desk, page }) => {
  const title = 'افتتاح مدخل جديد';
  await desk.signIn('/articles/new');
  await desk.getInput('Section').selectOption('Projects');
  await desk.getInput('Title in Arabic').fill(title);
  await desk.getInput('Text in Arabic').fill('افتُتح اليوم.');
  await desk.pickFile(await createPicture(page));
  await desk.getInput('Picture description in Arabic').fill('المدخل');
  await desk.reviewAndPublish();
  expect((await desk.getBundle()).articles[0]).toMatchObject({
    title,
    imageUrls: [expect.stringMatching(/^\/media\/\w+\.webp$/)],
    imageDescriptions: ['المدخل'],
  });

  await desk.pressInRow(title, 'Remove');
  await desk.publish();
  await expect(page.getByText(title)).toBeHidden();
});

test('a gallery photo is added after a file that is no picture was refused', async ({
  desk,
  page,
}) => {
  await desk.signIn('/galleryItems/new');
  await desk.getInput('Caption in English').fill('The new entrance');
  await desk.pickFile({ name: 'photo.png', mimeType: 'image/png', buffer: Buffer.from('<svg/>') });
  await expect(page.getByRole('alert')).toContainText('This is not a JPEG');
  await desk.pickFile(await createPicture(page));
  await expect(page.getByRole('img', { name: 'Picture' })).toBeVisible();
  await desk.reviewAndPublish();
  await expect(page.getByText('The new entrance')).toBeVisible();
});

test('a guide’s steps are typed one on each line', async ({ desk }) => {
  await desk.signIn('/guides/new');
  await desk.getInput('Topic').selectOption('Wallet');
  await desk.getInput('Title in English').fill('Check the balance');
  await desk.getInput('Steps in English').fill('Find a reader\n\nHold the card on it\n');
  await desk.reviewAndPublish();
  expect((await desk.getBundle()).guides.at(-1).steps).toEqual([
    'Find a reader',
    'Hold the card on it',
  ]);
});

test('problems appear beside their fields, and the first takes the focus', async ({ desk }) => {
  await desk.signIn('/tenders/new');
  await desk.getInput('Document price (EGP)').fill('1.500');
  await desk.press('Review');
  await expect(desk.getInput('Reference')).toBeFocused();
  await expect(desk.getInput('Document price (EGP)')).toHaveAccessibleDescription(/1500 or 1.5/);
});

test.describe('typed text', () => {
  test('survives a conflict, and is then added to the colleague’s edit', async ({ desk, page }) => {
    const article = (await desk.getBundle()).articles.at(-1);
    await desk.signIn(`/articles/edit/${article.id}`);
    await desk.getInput('Text in English').fill('My new text');
    await desk.publishAsColleague('articles', { ...article, title: 'Their new title' });
    await desk.press('Review');
    await expect(page.getByRole('alert')).toContainText(/Changed by Developer.*Their new title/);
    await desk.press('Add my edits to theirs');
    await desk.publish();
    expect((await desk.getBundle()).articles.at(-1)).toEqual({
      ...article,
      title: 'Their new title',
      body: 'My new text',
    });
  });

  test('survives a lost connection', async ({ desk, page, context }) => {
    await desk.signIn('/notices/new');
    await desk.getInput('Title in English').fill('Extra trains tonight');
    await context.setOffline(true);
    await desk.press('Review');
    await expect(page.getByRole('dialog')).toContainText('The server cannot be reached');
    await context.setOffline(false);
    await desk.press('Try again');
    await desk.publish();
    await expect(page.getByText('Extra trains tonight')).toBeVisible();
  });

  test('survives a change of language', async ({ desk, page }) => {
    await desk.signIn('/articles/new');
    await desk.getInput('Title in English').fill('Draft');
    await desk.press('العربية');
    await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
    await expect(desk.getInput('العنوان بالإنجليزية')).toHaveValue('Draft');
  });

  test('is not left without a question', async ({ desk }) => {
    await desk.signIn('/articles/new');
    await desk.getInput('Title in English').fill('Draft');
    await desk.press('Cancel');
    await desk.press('Keep editing');
    await expect(desk.getInput('Title in English')).toHaveValue('Draft');
  });
});
