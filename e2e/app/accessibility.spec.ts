import { expect, test } from '../support/fixtures';
import { findLayoutProblems } from '../support/layout-problems';
import { RIDER_RECORDS } from '../support/rider-records';
import { SAMPLE_PATHS, SECTION_PATHS } from '../support/screens';
import { findWcagViolations } from '../support/wcag-violations';

const PATHS = [...SAMPLE_PATHS, '/map?view=list', '/complaints/portal?draft=seats'];

/** Each sheet and viewer: the screen that has it, and the button that opens it in either language. */
const DIALOGS = {
  '/trip': [/^(From|من):/, /^(Leave now|التحرك الآن)/, /^(Rename|تغيير اسم) /],
  '/settings': [/^(Rider category|فئة الراكب)/, /^(Delete my data|حذف بياناتي)/],
  '/trip?from=new-el-marg&to=rod-el-farag-corridor': [/^(Start trip|ابدأ الرحلة)/],
};

/** The button that puts a screen into its other state. */
const STATE_CHANGES = {
  '/map': /^(Expand the panel|تكبير اللوحة)/,
  '/complaints': /^(Continue to portal|المتابعة إلى البوابة)/,
  '/tenders/escalator-maintenance': /^(Download|تنزيل)$/,
};

const VARIANTS = [
  { language: 'en', colorScheme: 'light', width: 430, textScale: 1, runsAxe: true },
  { language: 'ar', colorScheme: 'dark', width: 320, textScale: 2, runsAxe: true },
  { language: 'en', colorScheme: 'dark', width: 320, textScale: 2, runsAxe: false },
] as const;

for (const { language, colorScheme, width, textScale, runsAxe } of VARIANTS) {
  test.describe(`in ${language}, ${colorScheme}, ${width} wide, text at ${textScale * 100}%`, () => {
    test.use({ viewport: { width, height: 740 }, colorScheme });

    async function expectAccessible(page, label) {
      expect.soft(await page.evaluate(findLayoutProblems), label).toEqual([]);
      if (runsAxe) expect.soft(await findWcagViolations(page), label).toEqual([]);
    }

    test('every screen is accessible', async ({ app, page }) => {
      test.slow();
      await app.serveOutsidePages();
      await app.setPosition(30.039, 31.213);
      await app.open('/', { language, textScale, records: RIDER_RECORDS });
      await expect(app.getByTestId('section-tile')).toHaveCount(17);

      const titles = new Set();
      for (const path of PATHS) {
        await app.followLink(path);
        titles.add(await page.getByRole('heading', { level: 1 }).textContent());
        await expectAccessible(page, path);
        for (const tab of (await page.getByRole('main').getByRole('tab').all()).slice(1)) {
          await tab.click();
          await expectAccessible(page, `${path}, tab ${await tab.textContent()}`);
        }
        for (const buttonName of DIALOGS[path] ?? []) {
          await app.press(buttonName);
          await expectAccessible(page, `${path}, dialog ${buttonName}`);
          await app
            .getButton(/^(Close|إغلاق|End trip|إنهاء الرحلة)$/)
            .last()
            .click();
        }
        if (path in STATE_CHANGES) {
          await app.getButton(STATE_CHANGES[path]).first().click();
          await app.waitUntilLoaded();
          await expectAccessible(page, `${path}, after ${STATE_CHANGES[path]}`);
        }
      }
      expect(titles.size).toBeGreaterThanOrEqual(SECTION_PATHS.length);
    });

    test('the photo viewer is accessible', async ({ app, page }) => {
      await app.open('/media', { language, textScale });
      await page.getByRole('tab').nth(1).click();
      await app.getByTestId('photo').first().click();
      await expect(page.getByRole('dialog')).toBeVisible();
      await expectAccessible(page, 'photo viewer');
    });

    test('every failure screen is accessible', async ({ app, page }) => {
      const retryButton = app.getButton(/^(Retry|إعادة المحاولة)$/);
      await app.serveBundle('<html>');
      await app.open('/nearest', { language, textScale });
      await expect(retryButton).toBeVisible();
      await expectAccessible(page, 'first launch');

      await page.unrouteAll();
      await retryButton.click();
      await expect(app.getButton(/^(Open settings|فتح الإعدادات)$/)).toBeVisible();
      await expectAccessible(page, 'location denied');

      // Landmarks needs this to sort its list, so it throws.
      await page.evaluate(() => Reflect.deleteProperty(Intl, 'Collator'));
      await app.followLink('/landmarks');
      await expect(retryButton).toBeVisible();
      await expectAccessible(page, 'crash');
    });
  });
}

for (const path of ['/', '/trip?from=maadi&to=dokki', '/settings']) {
  test(`the end of ${path} scrolls clear of the tab bar`, async ({ app, page }) => {
    await app.open(path);
    const tabBar = await page.getByRole('tablist').boundingBox();
    await page.mouse.move(180, 300);
    await expect
      .poll(async () => {
        await page.mouse.wheel(0, 10_000);
        const lastSection = await page.getByRole('group').last().boundingBox();
        return lastSection.y + lastSection.height;
      })
      .toBeLessThan(tabBar.y);
  });
}
