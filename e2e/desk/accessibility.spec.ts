import { expect } from '../support/fixtures';
import { findWcagViolations } from '../support/wcag-violations';
import { test } from './desk-fixtures';

const PATHS = [
  ...['notices', 'articles', 'tenders', 'galleryItems', 'guides'].flatMap((name) => [
    `/${name}`,
    `/${name}/new`,
  ]),
  '/tenders/edit/escalator-maintenance',
  '/history',
  '/tables',
];

const VARIANTS = [
  { locale: 'en-GB', colorScheme: 'light', width: 1280, fontSize: '100%' },
  { locale: 'ar-EG', colorScheme: 'dark', width: 320, fontSize: '200%' },
] as const;

/** Runs in the page. */
function findOverflowAndSmallTargets() {
  const smallTargets = [
    ...document.querySelectorAll('a, button, select, input:not([type="checkbox"])'),
  ]
    .filter(
      (control) =>
        control.checkVisibility() && Math.min(control.offsetWidth, control.offsetHeight) < 44,
    )
    .map((control) => `small target: ${control.outerHTML}`);
  const { scrollWidth, clientWidth } = document.documentElement;
  return scrollWidth > clientWidth ? [...smallTargets, 'horizontal overflow'] : smallTargets;
}

async function checkPage(page, label) {
  await expect(page.locator('.mantine-Loader-root')).toHaveCount(0);
  const problems = await findWcagViolations(page);
  expect
    .soft([...problems, ...(await page.evaluate(findOverflowAndSmallTargets))], label)
    .toEqual([]);
}

for (const { locale, colorScheme, width, fontSize } of VARIANTS) {
  test.describe(`${locale}, ${colorScheme}, ${width} wide, text at ${fontSize}`, () => {
    test.use({ locale, colorScheme, viewport: { width, height: 800 } });

    test('every page and dialog of the desk is accessible', async ({ desk, page }) => {
      const openPath = (path) => page.goto(`${desk.api.url}/desk/#${path}`);
      await openPath('/notices');
      await page.addStyleTag({ content: `html { font-size: ${fontSize} }` });
      await checkPage(page, 'sign-in');
      await desk.signIn();
      await expect(page.locator('nav')).toBeAttached();

      for (const path of PATHS) {
        await openPath(path);
        await checkPage(page, path);
      }
      await desk.pickFile({ name: 'fines.csv', mimeType: 'text/csv', buffer: Buffer.from('?') });
      await expect(page.getByRole('alert')).toBeVisible();
      await checkPage(page, 'a refused file');

      await openPath('/notices/new?kind=stationClosed');
      await page.locator('[type="submit"]').click();
      await checkPage(page, 'field problems and the station list');
      await page.getByRole('listbox').getByRole('option').first().click();
      await page.locator('textarea[lang="en"]').fill('Only in English, which is a warning');
      await page.locator('[type="submit"]').click();
      await expect(page.getByRole('dialog').getByRole('list')).toHaveCount(2);
      await checkPage(page, 'a preview');
    });
  });
}
