import { createNotice, createSpecOnlyBundleJson } from '@raseef/shared/testing';
import type { AppDriver } from '../support/app-driver';
import { expect, test } from '../support/fixtures';
import { dragFingers } from '../support/touch';

/** The middle of the area above the collapsed sheet. */
const CENTRE = { x: 180, y: 279 };

/** The extent and number of Line 2's red pixels on the screen. */
async function measureRedLine({ page }: AppDriver) {
  const screenshot = await page.screenshot({ clip: { x: 0, y: 0, width: 360, height: 558 } });
  return page.evaluate(async (base64) => {
    const image = await createImageBitmap(await (await fetch(`data:;base64,${base64}`)).blob());
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, image.width, image.height);
    const line = { pixelCount: 0, right: 0, top: Infinity, bottom: 0 };
    for (let index = 0; index < data.length / 4; index += 1) {
      if (data[index * 4] < 170 || data[index * 4 + 1] > 70) continue;
      line.pixelCount += 1;
      line.right = Math.max(line.right, index % image.width);
      line.bottom = Math.floor(index / image.width);
      line.top = Math.min(line.top, line.bottom);
    }
    return line;
  }, screenshot.toString('base64'));
}

function expectRedLine(app: AppDriver, name: 'pixelCount' | 'right' | 'top' | 'bottom') {
  return expect.poll(async () => (await measureRedLine(app))[name]);
}

async function openMap(app: AppDriver, path = '/map') {
  await app.open(path);
  await expect(app.getButton('Zoom in')).toBeVisible();
  await expectRedLine(app, 'bottom').toBeGreaterThan(CENTRE.y);
  return measureRedLine(app);
}

async function expectTapToOpen(app: AppDriver, { x, y }: typeof CENTRE, stationId: string) {
  await app.page.touchscreen.tap(x, y);
  await expect(app.page).toHaveURL(new RegExp(`/station/${stationId}$`));
}

function dragSideways(app: AppDriver, fromX: number, toX: number, stepCount?: number) {
  return dragFingers(
    app.page,
    [
      [
        { x: fromX, y: 300 },
        { x: toX, y: 300 },
      ],
    ],
    stepCount,
  );
}

test('a pan moves the map with the finger and renders no React component', async ({
  app,
  page,
}) => {
  await page.addInitScript(`
    window.commitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => (window.commitCount += 1),
    };
  `);
  const fitted = await openMap(app);
  const commitCount = await page.evaluate('commitCount');
  expect(commitCount).toBeGreaterThan(0);
  await dragSideways(app, 60, 160);
  await expectRedLine(app, 'right').toBeGreaterThan(fitted.right + 70);
  expect(await page.evaluate('commitCount')).toBe(commitCount);
});

test('a flick coasts on and stops at the bounds', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  const fitted = await openMap(app);
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  // Explicit timestamps make the velocity independent of the machine's speed.
  for (const [step, type] of ['touchStart', ...Array(6).fill('touchMove'), 'touchEnd'].entries()) {
    const touchPoints = type === 'touchEnd' ? [] : [{ x: 280 - step * 15, y: 300 }];
    await session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp: startSeconds + step * 0.01,
    });
  }
  await expectRedLine(app, 'right').toBeLessThan(fitted.right - 130);
  await dragSideways(app, 280, 20, 4);
  await expectRedLine(app, 'right').toBeGreaterThan(20);
});

test('a pinch zooms about the fingers', async ({ app, page }) => {
  const fitted = await openMap(app);
  const shubra = { x: fitted.right - 7, y: fitted.top + 22 };
  const spreadFinger = (direction: number): [typeof CENTRE, typeof CENTRE] => [
    { ...shubra, x: shubra.x + direction * 25 },
    { ...shubra, x: shubra.x + direction * 165 },
  ];
  await dragFingers(page, [spreadFinger(-1), spreadFinger(1)]);
  await expectRedLine(app, 'bottom').toBeGreaterThan(fitted.bottom + 60);
  await expectTapToOpen(app, shubra, 'shubra-el-kheima');
});

test('a double tap zooms in without opening a station', async ({ app, page }) => {
  await openMap(app);
  await page.mouse.dblclick(CENTRE.x, CENTRE.y);
  await expectRedLine(app, 'top').toBe(0);
  await expect(page).toHaveURL(/\/map$/);
});

test('the buttons zoom in, zoom out and fit', async ({ app }) => {
  const fitted = await openMap(app);
  for (const buttonName of ['Zoom out', 'Fit the whole network']) {
    await app.press('Zoom in');
    await expectRedLine(app, 'top').toBe(0);
    await app.press(buttonName);
    await expectRedLine(app, 'top').toBe(fitted.top);
  }
});

test('a tap near a station opens it, and Back returns to the same view', async ({ app }) => {
  const closeUp = await openMap(app, '/map?station=sadat');
  await expectTapToOpen(app, { x: CENTRE.x - 14, y: CENTRE.y - 14 }, 'sadat');
  await app.press('Back');
  await expect.poll(() => measureRedLine(app)).toEqual(closeUp);
});

test('search moves to a station', async ({ app, page }) => {
  await openMap(app);
  await app.press('Find a station');
  await app.search('المظلات');
  await page.getByRole('searchbox').press('Enter');
  await expectRedLine(app, 'bottom').toBeGreaterThan(500);
  await expectTapToOpen(app, CENTRE, 'mezallat');
});

test('Show on map fits the route and dims the rest until it is cleared', async ({ app }) => {
  await app.open('/trip?from=masarra&to=mezallat');
  await app.press('Show on map');
  await expect(app.getButton('Fit the whole route')).toBeVisible();
  await expectRedLine(app, 'bottom').toBeGreaterThan(400);
  const route = await measureRedLine(app);
  expect(route.top).toBeGreaterThan(100);
  expect(route.bottom).toBeLessThan(540);
  expect(route.bottom - route.top).toBeGreaterThan(200);
  await app.press('Clear the route');
  await expectRedLine(app, 'top').toBeLessThan(100);
});

test('a closed section is dashed', async ({ app }) => {
  const ordinary = await openMap(app);
  const notice = createNotice('sectionClosed', ['shubra-el-kheima', 'el-mounib'], {
    lineId: 'line-2',
  });
  await app.serveChanges(() => ({ notices: [notice] }));
  await openMap(app);
  await expectRedLine(app, 'pixelCount').toBeLessThan(ordinary.pixelCount * 0.8);
});

test('the step-free filter hides a station with steps', async ({ app, page }) => {
  await app.serveChanges(({ stations }) => ({
    stations: stations.map((station) => ({ ...station, stepFreeEntry: station.id === 'attaba' })),
  }));
  await openMap(app);
  await app.press('Expand the panel');
  await page.getByRole('switch', { name: /1 of 84 stations/ }).click();
  await expectTapToOpen(app, { x: CENTRE.x + 6, y: CENTRE.y - 9 }, 'attaba');
});

test('the list gives each line and branch station by station', async ({ app, page }) => {
  await app.serveChanges(() => ({ notices: [createNotice('stationClosed', ['tawfikia'])] }));
  await app.open('/map');
  await app.press('Show as a list');
  await expect(app.getGroup('Line 1').getByRole('button')).toHaveCount(35);
  await app.choose('Line 3');
  const branch = app.getGroup('Cairo University branch').getByRole('button');
  await expect(branch).toHaveText([
    /Tawfikia.*Closed/,
    /Wadi/,
    /Gamat/,
    /Boulak/,
    /Cairo University/,
  ]);
  await branch.first().click();
  await expect(page).toHaveURL(/\/station\/tawfikia$/);
});

test('the map opens for the first time while offline', async ({ app, page, context }) => {
  const pendingRequests = new Set();
  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));
  const preloaded = page.waitForResponse('**/canvaskit.wasm');
  await app.open('/');
  await expect(app.getText('Where to?')).toBeVisible();
  await preloaded;
  await expect.poll(() => pendingRequests.size).toBe(0);
  await context.setOffline(true);
  await app.openTab('Map');
  await expect(app.getButton('Zoom in')).toBeVisible();
  await expectRedLine(app, 'pixelCount').toBeGreaterThan(1000);
});

test('a map that cannot load offers the list and Retry', async ({ app, page }) => {
  await page.route('**/*.ttf', (route) => route.abort());
  await app.open('/map');
  await expect(app.getText('The map could not be drawn')).toBeVisible();
  await expect(app.getButton('Show as a list')).toBeVisible();
  await page.unroute('**/*.ttf');
  await app.press('Retry');
  await expectRedLine(app, 'pixelCount').toBeGreaterThan(1000);
});

test("a bundle with only the specification's fields is drawn from coordinates", async ({ app }) => {
  const bundle = createSpecOnlyBundleJson();
  await app.serveBundle(bundle);
  await openMap(app);
  await expectTapToOpen(app, CENTRE, bundle.stations.find((station) => station.isInterchange).id);
});
