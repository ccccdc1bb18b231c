import { cpSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { runContentCommand } from '../../../dev/scripts/api-process.mjs';
import { getRepositoryPath } from '../../../dev/scripts/paths.mjs';
import { createProgram } from '../src/cli/program';
import { createApiClient } from './support/api-client';
import { ARTICLE, createPdf, SADAT_CLOSURE, TENDER } from './support/records';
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
    writeFile: (name, data) =>
      writeFileSync(
        path.join(directory, name),
        Buffer.isBuffer(data) ? data : JSON.stringify(data),
      ),
    async runCommand(...commandArguments) {
      log.mockClear();
      await createProgram().parseAsync(commandArguments, { from: 'user' });
      return log.mock.calls.join('\n');
    },
  };
}

describe('check', () => {
  it('accepts the starter content without a database', async () => {
    expect(await createWorkspace().runCommand('check', 'content')).toContain(
      'The content is valid.',
    );
  });

  it('exits with 1 and prints every problem with its path and value', async () => {
    const { directory, writeFile } = createWorkspace();
    writeFile('content/fines.json', [{ id: 'f1', violation: 'Smoking', amountEGP: -5 }]);
    writeFile('content/articles.json', [{ ...ARTICLE, imageUrls: ['media/gone.jpg'] }]);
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
    const { runCommand, writeFile } = createWorkspace();
    writeFile('content/fines.json', Buffer.from('[\n{"id": "f1",\n}]'));
    await expect(runCommand('check', 'content')).rejects.toMatchObject({
      details: [{ path: 'fines.json', text: { en: expect.stringContaining('line 3') } }],
    });
  });

  it('warns about a misspelt field', async () => {
    const { runCommand, writeFile } = createWorkspace();
    writeFile('content/articles.json', [{ ...ARTICLE, titleAR: 'قطارات' }]);
    expect(await runCommand('check', 'content')).toContain(
      'articles[0].titleAR: This field is not part',
    );
  });
});

describe('publish', () => {
  it.each(['export', 'export.json', 'export.xlsx'])(
    'changes nothing when given its own %s',
    async (target) => {
      const { runCommand, writeFile } = createWorkspace((await startEmptyServer()).databaseUrl);
      const picture = sharp({
        create: { width: 900, height: 600, channels: 3, background: 'red' },
      });
      writeFile('content/media/صورة 1.png', await picture.png().toBuffer());
      writeFile('content/articles.json', [{ ...ARTICLE, body: '![Train](<media/صورة 1.png>)' }]);
      await runCommand('publish', 'content');
      await runCommand('export', target);
      expect(await runCommand('publish', target)).toMatch(/^0 added, 0 changed, 0 removed/);
    },
  );

  it('keeps the edits of two exports that are published from one account', async () => {
    const { databaseUrl, editor, bundle } = await startServer();
    const { runCommand, writeFile } = createWorkspace(databaseUrl);
    writeFile('first.json', { ...bundle, fines: [] });
    writeFile('second.json', { ...bundle, offices: [] });
    await runCommand('publish', 'first.json');
    await runCommand('publish', 'second.json');
    expect((await editor.request('content')).body).toMatchObject({ fines: [], offices: [] });
  });

  it('undoes an edited export when given the unedited one', async () => {
    const { databaseUrl, editor, bundle } = await startServer();
    const { runCommand, writeFile } = createWorkspace(databaseUrl);
    writeFile('edited.json', { ...bundle, fines: [] });
    writeFile('unedited.json', bundle);
    await runCommand('publish', 'edited.json');
    await runCommand('publish', 'unedited.json');
    expect((await editor.request('content')).body.fines).toEqual(bundle.fines);
  });

  it('discards a colleague’s changes with --replace', async () => {
    const { databaseUrl, colleague } = await startServer();
    await colleague.putRecord('articles', ARTICLE);
    await createWorkspace(databaseUrl).runCommand('publish', 'content', '--replace');
    expect((await colleague.request('content')).body.articles).not.toContainEqual(ARTICLE);
  });

  it('takes one table as CSV', async () => {
    const { databaseUrl, editor } = await startServer();
    const { runCommand, writeFile } = createWorkspace(databaseUrl);
    writeFile('fines.csv', Buffer.from('id;violation;amount\nf1;Smoking;١٢'));
    await runCommand('publish', 'fines.csv');
    expect((await editor.request('content')).body.fines).toEqual([
      { id: 'f1', violation: 'Smoking', amountEGP: 12 },
    ]);
  });

  it('publishes nothing on a dry run', async () => {
    const { databaseUrl, editor, bundle } = await startServer();
    const output = await createWorkspace(databaseUrl).runCommand(
      'remove',
      'fines',
      bundle.fines[0].id,
      '--dry-run',
    );
    expect(output).toContain('1 removed');
    expect((await editor.request('content')).body).toEqual(bundle);
  });
});

describe('export', () => {
  it('refuses a spreadsheet format other than .xlsx', async () => {
    await expect(createWorkspace().runCommand('export', 'tables.xls')).rejects.toThrow('as .xlsx');
  });
});

describe('daily work', () => {
  it('posts, extends and ends a closure', async () => {
    const { runCommand } = createWorkspace((await startServer()).databaseUrl);
    expect(await runCommand('notice', 'post', 'stationClosed', 'sadat')).toContain(
      'Sadat station is closed',
    );
    const [id] = (await runCommand('show', 'notices')).split('\t');
    const getEnd = async () => JSON.parse(await runCommand('show', 'notices', id)).endsAt;
    await runCommand('notice', 'edit', id, '--ends-at', '25/12/2099 18:00');
    expect(await getEnd()).toBe('2099-12-25T18:00');
    await runCommand('notice', 'end', id);
    expect(Date.parse(await getEnd())).toBeLessThanOrEqual(Date.now());
  });

  it('corrects the station of a closure, and its title with it', async () => {
    const { runCommand } = createWorkspace((await startServer()).databaseUrl);
    await runCommand('notice', 'post', 'stationClosed', 'sadat');
    const [id] = (await runCommand('show', 'notices')).split('\t');
    await runCommand('notice', 'edit', id, '--station-ids', 'nasser');
    expect(await runCommand('show', 'notices')).toBe(`${id}\tNasser station is closed`);
  });

  it('leaves a notice that has already ended', async () => {
    const { databaseUrl, editor } = await startServer();
    await editor.putRecord('notices', { ...SADAT_CLOSURE, endsAt: '2020-01-02' });
    expect(
      await createWorkspace(databaseUrl).runCommand('notice', 'end', SADAT_CLOSURE.id),
    ).toContain('stays current');
  });

  it('warns about a misspelt field of one record', async () => {
    const { runCommand, writeFile } = createWorkspace((await startServer()).databaseUrl);
    writeFile('notice.json', { ...SADAT_CLOSURE, endAt: '2027-03-25' });
    expect(await runCommand('put', 'notices', 'notice.json')).toContain(
      'endAt: This field is not part',
    );
  });

  it('refuses a record without a version that would replace a colleague’s', async () => {
    const { databaseUrl, colleague } = await startServer();
    const { runCommand, writeFile } = createWorkspace(databaseUrl);
    await colleague.putRecord('articles', ARTICLE);
    writeFile('article.json', { ...ARTICLE, title: 'Another title' });
    await expect(runCommand('put', 'articles', 'article.json')).rejects.toMatchObject({
      code: 'conflict',
    });
  });

  it('adds a tender with its file', async () => {
    const { url, databaseUrl, editor } = await startServer();
    const { runCommand, writeFile } = createWorkspace(databaseUrl);
    writeFile('terms.pdf', createPdf());
    writeFile('tender.json', {
      ...TENDER,
      files: [{ id: 'terms', name: 'Terms', url: 'terms.pdf' }],
    });
    await runCommand('put', 'tenders', 'tender.json');
    const [file] = (await editor.request('content')).body.tenders[0].files;
    expect(await (await fetch(url + file.url)).text()).toBe(createPdf().toString());
  });

  it('restores a release from the history', async () => {
    const { databaseUrl, bundle } = await startServer();
    const { runCommand, readJson } = createWorkspace(databaseUrl);
    await runCommand('remove', 'fines', bundle.fines[0].id, '--as', 'night shift');
    expect(await runCommand('history')).toMatch(/night shift\n {2}Removed in Fines/);
    await runCommand('restore', String(bundle.bundleVersion));
    await runCommand('export', 'restored.json');
    expect(readJson('restored.json').fines).toEqual(bundle.fines);
  });
});

describe('create-key', () => {
  it('prints a key and the entry that admits it', async () => {
    const lines = (await createWorkspace().runCommand('create-key', 'غرفة التحكم')).split('\n');
    vi.unstubAllEnvs();
    const { url } = await startEmptyServer({ PUBLISHER_KEYS: lines.at(-1) });
    expect((await createApiClient(url, lines[1]).request('publisher')).body).toEqual({
      name: 'غرفة التحكم',
    });
  });
});
