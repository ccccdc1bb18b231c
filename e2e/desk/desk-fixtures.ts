import type { Locator, Page } from '@playwright/test';
import type { Bundle } from '@raseef/shared';
import { startApiServer, type ApiServer } from '../support/api-server';
import { test as base, expect } from '../support/fixtures';

export const PDF_FILE = {
  name: 'Terms.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from(`%PDF-1.7\n${'terms '.repeat(500)}\n%%EOF`),
};

/** Drives the desk as an editor does. */
class DeskDriver {
  constructor(
    readonly page: Page,
    readonly api: ApiServer,
  ) {}

  async signIn(path = '/notices', key = this.api.publisherKey) {
    await this.page.goto(`${this.api.url}/desk/#${path}`);
    await this.page.locator('[type="password"]').fill(key);
    await this.page.keyboard.press('Enter');
  }

  getControl(name: string, scope: Page | Locator = this.page): Locator {
    const options = { name, exact: true };
    return scope.getByRole('button', options).or(scope.getByRole('link', options));
  }

  getInput(label: string): Locator {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input, select, textarea'));
  }

  async press(name: string) {
    await this.getControl(name).click();
  }

  async pressInRow(title: string, name: string) {
    await this.getControl(name, this.page.getByRole('group', { name: title })).click();
  }

  async pickStation(query: string) {
    await this.getInput('Stations').pressSequentially(query);
    await this.page.keyboard.press('Enter');
  }

  async fillDate(label: string, day: string, time = '') {
    const group = this.page.getByRole('group', { name: label });
    await group.getByLabel('Day').fill(day);
    await group.getByLabel('Time').fill(time);
  }

  async pickFile(file: Parameters<Locator['setInputFiles']>[0]) {
    await this.page.locator('[type="file"]').setInputFiles(file);
  }

  async publish() {
    await this.press('Publish');
    await expect(this.page.getByRole('dialog')).toBeHidden();
    await expect(this.page.getByRole('alert')).toContainText('Published');
  }

  async reviewAndPublish() {
    await this.press('Review');
    await this.publish();
  }

  async getBundle(): Promise<Bundle> {
    return (await fetch(`${this.api.url}/bundle`)).json();
  }

  async publishAsColleague(collection: string, record: { id: string }) {
    const baseVersion = (await this.getBundle()).bundleVersion;
    const response = await fetch(`${this.api.url}/publishing/releases`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${this.api.publisherKey}` },
      body: JSON.stringify({ kind: 'record', baseVersion, collection, key: record.id, record }),
    });
    expect(response.status).toBe(201);
  }
}

export const test = base.extend<{ desk: DeskDriver }, { deskApi: ApiServer }>({
  /** One server for a worker's desk tests. Each test changes records that no other test reads. */
  deskApi: [
    async ({ previewUrl }, use) => {
      const api = await startApiServer({ corsOrigin: previewUrl });
      await use(api);
      await api.stop();
    },
    { scope: 'worker' },
  ],
  desk: ({ page, deskApi }, use) => use(new DeskDriver(page, deskApi)),
});
