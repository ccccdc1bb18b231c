import { expect, test } from '../support/fixtures';
import { SAMPLE_PATHS } from '../support/screens';

const PUBLIC_PATH = /^\/(bundle(\/patch\/\d+)?|media\/[\da-f]+[.\w-]+)$/;
/** What a browser adds to every request, and the version tag that all riders share. */
const ANONYMOUS_HEADER =
  /^(accept.*|connection|host|origin|referer|user-agent|sec-.*|cache-control|pragma|if-none-match)$/;

test('a full walk-through sends only anonymous GETs to the backend', async ({
  app,
  page,
  context,
}) => {
  const requests = [];
  context.on('request', (request) => {
    const url = request.url();
    if (url.startsWith(app.previewUrl) || /^(blob|data):/.test(url)) return;
    requests.push({
      url,
      method: request.method(),
      body: request.postData(),
      headers: request.headers(),
    });
  });

  await app.setPosition(30.0391, 31.2132);
  await app.open('/');
  await app.planTrip('Maadi', 'Egyptian Museum');
  await app.press('Save trip');
  // The video player is an outside service that the rider opens on purpose.
  for (const path of SAMPLE_PATHS.filter((candidate) => !candidate.startsWith('/video'))) {
    await app.followLink(path);
    if (path === '/nearest') await app.press('Start a trip from Dokki');
    if (path === '/complaints') await page.getByLabel('Text').fill('A private complaint');
    if (path === '/tenders/escalator-maintenance') await app.getButton('Download').first().click();
  }

  await app.restart('/');
  await expect
    .poll(() => requests.map(({ url }) => url).join(' '))
    .toMatch(/\/bundle .*\.webp .*\.pdf .*\/bundle\/patch\//);
  for (const { url, method, body, headers } of requests) {
    expect({ method, body, path: url.replace(app.apiUrl, '') }).toEqual({
      method: 'GET',
      body: null,
      path: expect.stringMatching(PUBLIC_PATH),
    });
    expect(Object.keys(headers).filter((name) => !ANONYMOUS_HEADER.test(name))).toEqual([]);
    expect(headers.referer).toBe(`${app.previewUrl}/`);
  }
  expect(await context.cookies()).toEqual([]);
});

test("the rider's position is never stored", async ({ app, page }) => {
  await app.setPosition(30.0391, 31.2132);
  await app.open('/nearest');
  await app.press('Start a trip from Dokki');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/30\.0391|31\.2132/);
});
