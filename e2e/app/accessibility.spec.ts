import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '../support/fixtures';
import { findLayoutProblems } from '../support/layout-problems';
import { SAMPLE_PATHS, SECTION_PATHS } from '../support/screens';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Each sheet and viewer: the screen that has it, and the button that opens it in either language. */
const DIALOGS = {
  '/trip': [/^(From|من):/, /^(Leave now|التحرك الآن)/],
  '/settings': [/^(Rider category|فئة الراكب)/, /^(Delete my data|حذف بياناتي)/],
  '/trip?from=new-el-marg&to=rod-el-farag-corridor': [/^(Start trip|ابدأ الرحلة)/],
};

const VARIANTS = [
  { language: 'en', colorScheme: 'light', width: 430, textScale: 1, runsAxe: true },
  { language: 'ar', colorScheme: 'dark', width: 320, textScale: 2, runsAxe: true },
  { language: 'en', colorScheme: 'dark', width: 320, textScale: 2, runsAxe: false },
] as const;

for (const { language, colorScheme, width, textScale, runsAxe } of VARIANTS) {
  test(`every screen is accessible in ${language}, ${colorScheme}, ${width} wide, text at ${textScale * 100}%`, async ({
    app,
    page,
  }) => {
    test.slow();
    await page.setViewportSize({ width, height: 740 });
    await page.emulateMedia({ colorScheme });
    await app.serveOutsidePages();
    await app.setPosition(30.039, 31.213);
    await app.open('/', { language, textScale });
    await expect(app.getByTestId('section-tile')).toHaveCount(17);

    async function checkPage(label: string) {
      expect.soft(await page.evaluate(findLayoutProblems), label).toEqual([]);
      if (!runsAxe) return;
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .withTags(WCAG_TAGS)
        .analyze();
      expect
        .soft(
          violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          label,
        )
        .toEqual([]);
    }

    const titles = new Set();
    for (const path of SAMPLE_PATHS) {
      await app.followLink(path);
      titles.add(await page.getByRole('heading', { level: 1 }).textContent());
      await checkPage(path);
      for (const tab of (await page.getByRole('main').getByRole('tab').all()).slice(1)) {
        await tab.click();
        await checkPage(`${path}, tab ${await tab.textContent()}`);
      }
      for (const buttonName of DIALOGS[path] ?? []) {
        await app.press(buttonName);
        await checkPage(`${path}, dialog ${buttonName}`);
        await app
          .getButton(/^(Close|إغلاق|End trip|إنهاء الرحلة)$/)
          .last()
          .click();
      }
    }
    expect(titles.size).toBeGreaterThanOrEqual(SECTION_PATHS.length);
  });
}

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
