import { cpSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { runContentCommand } from '../../../dev/scripts/api-process.mjs';
import { getRepositoryPath } from '../../../dev/scripts/paths.mjs';
import { createProgram } from '../src/cli/program';
import { createApiClient } from './support/api-client';
import { ARTICLE, createPdf, TENDER } from './support/records';
import { createTestDirectory, startEmptyServer, startServer } from './support/test-server';

/** A user's directory with a copy of content/, in which commands run inside this process. */
function createWorkspace(databaseUrl = '') {
  const directory = createTestDirectory();
  cpSync(getRepositoryPath('content'), path.join(directory, 'content'), { recursive: true });
  mkdirSync(path.join(directory, 'content/media'), { recursive: true });
  vi.stubEnv('INIT_CWD', directory).stubEnv('DATABASE_URL', databaseUrl);
  const log = vi.spyOn(console, 'log').mockReturnValue();
  onTestFinished(() => vi.unstubAllEnvs().restoreAllMocks());
  return {
    directory,
    readJson: (name) => JSON.parse(readFileSync(path.join(directory, name), 'utf8')),
    write: (name, data) =>
      writeFileSync(
        path.join(directory, name),
        Buffer.isBuffer(data) ? data : JSON.stringify(data),
      ),
    async run(...commandArguments) {
      log.mockClear();
      await createProgram().parseAsync(commandArguments, { from: 'user' });
      return log.mock.calls.join('\n');
    },
  };
}

describe('check', () => {
  it('accepts the starter content without a database', async () => {
    expect(await createWorkspace().run('check', 'content')).toContain('The content is valid.');
  });

  it('exits with 1 and prints every problem with its path and value', async () => {
    const { directory, write } = createWorkspace();
    write('content/fines.json', [{ id: 'f1', violation: 'Smoking', amountEGP: -5 }]);
    write('content/articles.json', [{ ...ARTICLE, imageUrls: ['media/gone.jpg'] }]);
    const { exitCode, output } = await runContentCommand(
      ['check', `${directory}/content`],
      '',
      'source',
    );
    expect(exitCode).toBe(1);
    expect(output).toMatch(/articles\[0\]\.imageUrls\[0\].*does not exist.*media\/gone\.jpg/);
    expect(output).toMatch(/fines\[0\]\.amountEGP.*"-5"/);
  });

  it('names the file and line of a JSON syntax error', async () => {
    const { run, write } = createWorkspace();
    write('content/fines.json', Buffer.from('[\n{"id": "f1",\n}]'));
    await expect(run('check', 'content')).rejects.toMatchObject({
      details: [{ path: 'fines.json', text: { en: expect.stringContaining('line 3') } }],
    });
  });

  it('warns about a misspelt field', async () => {
    const { run, write } = createWorkspace();
    write('content/articles.json', [{ ...ARTICLE, titleAR: 'قطارات' }]);
    expect(await run('check', 'content')).toContain('articles[0].titleAR: This field is not part');
  });
});

describe('publish', () => {
  it.each(['export', 'export.json', 'export.xlsx'])(
    'changes nothing when given its own %s',
    async (target) => {
      const { run, write } = createWorkspace((await startEmptyServer()).databaseUrl);
      const picture = sharp({
        create: { width: 900, height: 600, channels: 3, background: 'red' },
      });
      write('content/media/صورة 1.png', await picture.png().toBuffer());
      write('content/articles.json', [{ ...ARTICLE, body: '![Train](<media/صورة 1.png>)' }]);
      await run('publish', 'content');
      await run('export', target);
      expect(await run('publish', target)).toMatch(/^0 added, 0 changed, 0 removed/);
    },
  );

  it('takes one table as CSV', async () => {
    const { databaseUrl, editor } = await startServer();
    const { run, write } = createWorkspace(databaseUrl);
    write('fines.csv', Buffer.from('id;violation;amount\nf1;Smoking;١٢'));
    await run('publish', 'fines.csv');
    expect((await editor.request('content')).body.fines).toEqual([
      { id: 'f1', violation: 'Smoking', amountEGP: 12 },
    ]);
  });

  it('publishes nothing on a dry run', async () => {
    const { databaseUrl, editor, bundle } = await startServer();
    const output = await createWorkspace(databaseUrl).run(
      'remove',
      'fines',
      bundle.fines[0].id,
      '--dry-run',
    );
    expect(output).toContain('1 removed');
    expect((await editor.request('content')).body).toEqual(bundle);
  });
});

describe('daily work', () => {
  it('posts, extends and ends a closure', async () => {
    const { run } = createWorkspace((await startServer()).databaseUrl);
    expect(await run('notice', 'post', 'stationClosed', 'sadat')).toContain(
      'Sadat station is closed',
    );
    const [id] = (await run('show', 'notices')).split('\t');
    const getEnd = async () => JSON.parse(await run('show', 'notices', id)).endsAt;
    await run('notice', 'edit', id, '--ends-at', '25/12/2099 18:00');
    expect(await getEnd()).toBe('2099-12-25T18:00');
    await run('notice', 'end', id);
    expect(Date.parse(await getEnd())).toBeLessThanOrEqual(Date.now());
  });

  it('adds a tender with its file', async () => {
    const { url, databaseUrl, editor } = await startServer();
    const { run, write } = createWorkspace(databaseUrl);
    write('terms.pdf', createPdf());
    write('tender.json', { ...TENDER, files: [{ id: 'terms', name: 'Terms', url: 'terms.pdf' }] });
    await run('put', 'tenders', 'tender.json');
    const [file] = (await editor.request('content')).body.tenders[0].files;
    expect(await (await fetch(url + file.url)).text()).toBe(createPdf().toString());
  });

  it('restores a release from the history', async () => {
    const { databaseUrl, bundle } = await startServer();
    const { run, readJson } = createWorkspace(databaseUrl);
    await run('remove', 'fines', bundle.fines[0].id, '--as', 'night shift');
    expect(await run('history')).toMatch(/night shift\n {2}Removed in Fines/);
    await run('restore', String(bundle.bundleVersion));
    await run('export', 'restored.json');
    expect(readJson('restored.json').fines).toEqual(bundle.fines);
  });
});

describe('create-key', () => {
  it('prints a key and the entry that admits it', async () => {
    const lines = (await createWorkspace().run('create-key', 'غرفة التحكم')).split('\n');
    vi.unstubAllEnvs();
    const { url } = await startEmptyServer({ PUBLISHER_KEYS: lines.at(-1) });
    expect((await createApiClient(url, lines[1]).request('publisher')).body).toEqual({
      name: 'غرفة التحكم',
    });
  });
});
