import { expect, type Locator, type Page } from '@playwright/test';
import type { Bundle, Language } from '@raseef/shared';

interface OpenOptions {
  apiUrl?: string;
  language?: Language;
  textScale?: number;
  stepFree?: boolean;
  /** The rider's stored records, by collection and id. */
  records?: Record<string, object>;
  /** Starts a controlled clock at this instant. */
  now?: string;
}

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

/** Drives the app as a rider does. Screens behind the current one stay mounted, so locators match only what is visible. */
export class AppDriver {
  private servedVersionCount = 0;

  constructor(
    readonly page: Page,
    readonly previewUrl: string,
    readonly apiUrl: string,
  ) {}

  async open(
    path: string,
    { apiUrl = this.apiUrl, now, records, ...preferences }: OpenOptions = {},
  ) {
    const storedRecords = { ...records };
    for (const [name, value] of Object.entries(preferences))
      storedRecords[`preferences/${name}`] = { name, value };
    if (now) await this.page.clock.install({ time: now });
    await this.page.addInitScript(
      (options) => {
        if (window !== window.top) return;
        Object.assign(globalThis, { RASEEF_API_URL: options.apiUrl });
        for (const [key, record] of Object.entries(options.storedRecords)) {
          localStorage[`raseef/records/${key}`] ??= JSON.stringify({ formatVersion: 1, record });
        }
      },
      { apiUrl, storedRecords },
    );
    await this.restart(path);
  }

  /** Launches the app again with its storage kept, at `path` or where it was. */
  async restart(path?: string) {
    await this.page.goto(path === undefined ? this.page.url() : this.previewUrl + path);
    await expect(this.page.getByRole('heading').first()).toBeVisible();
  }

  /** Follows a deep link in the running app, and waits until the screen is complete. */
  async followLink(path: string) {
    await this.page.evaluate((url) => {
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
    await this.waitUntilLoaded();
  }

  async waitUntilLoaded() {
    await this.waitUntilIdle();
    await expect(this.page.getByRole('progressbar')).toHaveCount(0);
    await this.waitUntilIdle();
  }

  async waitUntilIdle() {
    await this.page.evaluate(async () => {
      for (let frameCount = 0; frameCount < 3; frameCount += 1)
        await new Promise(requestAnimationFrame);
      await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2000 }));
    });
  }

  /** A local page answers for the portal and the video player. */
  async serveOutsidePages() {
    await this.page.route(/^https:/, (route) =>
      route.fulfill({
        contentType: 'text/html',
        body: '<html lang="en"><title>Outside page</title>',
      }),
    );
  }

  getText(text: string | RegExp): Locator {
    return this.page
      .locator('body > :not(#announcements)')
      .getByText(text, { exact: true })
      .filter({ visible: true });
  }

  getByTestId(testId: string): Locator {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getGroup(name: string | RegExp): Locator {
    return this.page.getByRole('group', { name, exact: true });
  }

  /** What the screen reader was told. */
  getAnnouncements(): Locator {
    return this.page.locator('#announcements');
  }

  async press(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  async choose(name: string | RegExp) {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async search(text: string) {
    await this.page.getByRole('searchbox').fill(text);
  }

  async pickStation(end: 'From' | 'To', query: string) {
    await this.press(new RegExp(`^${end}:`));
    await this.search(query);
    await this.page.getByRole('searchbox').press('Enter');
  }

  async planTrip(origin: string, destination: string) {
    await this.pickStation('From', origin);
    await this.pickStation('To', destination);
    await this.press('Plan');
  }

  async deleteItem() {
    await this.press(/^Delete ./);
    await this.press('Delete');
  }

  /** Presses a button and returns the URL that it opens outside the app. */
  async pressExternalLink(name: string | RegExp): Promise<string> {
    await this.page.evaluate(() => {
      window.open = (url) => Object.assign(window, { openedUrl: url });
    });
    await this.press(name);
    return String(await this.page.waitForFunction(() => Reflect.get(window, 'openedUrl')));
  }

  async getSampleBundle(): Promise<Bundle> {
    return (await fetch(`${this.apiUrl}/bundle`)).json();
  }

  /** From now on the server answers `GET /bundle` with `body` and has no patches. */
  async serveBundle(body: object | string) {
    const text = typeof body === 'string' ? body : JSON.stringify(body);
    await this.page.route('**/bundle/patch/*', (route) =>
      route.fulfill({ status: 404, headers: CORS_HEADERS }),
    );
    await this.page.route('**/bundle', (route) =>
      route.fulfill({ body: text, headers: CORS_HEADERS }),
    );
  }

  /** Serves a newer version of the sample content with some collections replaced. */
  async serveChanges(getChanges: (sample: Bundle) => Partial<Bundle>) {
    const sample = await this.getSampleBundle();
    this.servedVersionCount += 1;
    await this.serveBundle({
      ...sample,
      bundleVersion: sample.bundleVersion + this.servedVersionCount,
      ...getChanges(sample),
    });
  }

  /** The preview's own files stay available, as an installed app's do. */
  async setAirplaneMode(isOn: boolean) {
    await this.page.route(`${this.previewUrl}/**`, async (route) => {
      const response = await fetch(route.request().url());
      await route.fulfill({
        contentType: response.headers.get('content-type') ?? '',
        body: Buffer.from(await response.arrayBuffer()),
      });
    });
    // A page that a route has served counts as public, and needs this to reach the loopback API.
    await this.page.context().grantPermissions(['local-network-access']);
    await this.page.context().setOffline(isOn);
  }

  async setForeground(isForeground: boolean) {
    await this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      isForeground ? 'visible' : 'hidden',
    );
  }

  async setPosition(latitude: number, longitude: number, accuracy = 10) {
    await this.page.context().grantPermissions(['geolocation']);
    await this.page.context().setGeolocation({ latitude, longitude, accuracy });
  }

  async readClipboard(): Promise<string> {
    return this.page.evaluate(() => navigator.clipboard.readText());
  }
}
