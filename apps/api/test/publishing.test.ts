import { describe, expect, it } from 'vitest';
import { formatFindings } from './support/api-client';
import { ARTICLE, SADAT_CLOSURE } from './support/records';
import { startServer } from './support/test-server';

describe('a change', () => {
  it('is previewed without being published', async () => {
    const { editor, bundle } = await startServer();
    const record = { ...bundle.ticketTiers[0], priceEGP: 12 };
    const change = {
      kind: 'record',
      baseVersion: bundle.bundleVersion,
      collection: 'ticketTiers',
      key: record.id,
      record,
    };
    const { body } = await editor.post('preview', JSON.stringify(change));
    expect(body.differences[0].text.en).toBe('Up to 8 stops: 10 → 12 EGP');
    expect(await editor.getBundle()).toEqual(bundle);
  });

  it('is refused whole, with every problem', async () => {
    const { editor, bundle } = await startServer();
    const { status, body } = await editor.putRecord('notices', {
      ...SADAT_CLOSURE,
      title: undefined,
      stationIds: ['atlantis'],
    });
    expect(status).toBe(422);
    expect(body.details.map(({ path }) => path)).toEqual([
      'notices[0].title',
      'notices[0].stationIds[0]',
    ]);
    expect(await editor.getBundle()).toEqual(bundle);
  });

  it('is refused when it takes the bundle over 4 MB', async () => {
    const { editor } = await startServer();
    const body = 'a'.repeat(3_000_000);
    await editor.putRecord('articles', { ...ARTICLE, body });
    const reply = await editor.putRecord('articles', { ...ARTICLE, id: 'second', body });
    expect(reply).toMatchObject({ status: 413, body: { code: 'tooLarge' } });
  });

  it('makes no second release when it is sent again', async () => {
    const { editor, bundle } = await startServer();
    const first = await editor.putRecord('notices', SADAT_CLOSURE, bundle.bundleVersion);
    const second = await editor.putRecord('notices', SADAT_CLOSURE, bundle.bundleVersion);
    expect(second.body).toEqual({ version: first.body.version, isNewRelease: false });
  });

  it.each(['{', '{"kind":"record"}'])('is a bad request when its body is %s', async (body) => {
    const { editor } = await startServer();
    expect(await editor.post('releases', body)).toMatchObject({
      status: 400,
      body: { code: 'invalidRequest' },
    });
  });

  it('keeps any text exactly as typed', async () => {
    const { editor } = await startServer();
    const title = `'); DROP TABLE releases; -- <b>\u0000\ud83d $1 "`;
    await editor.putRecord('articles', { ...ARTICLE, title });
    expect((await editor.getBundle()).articles[0].title).toBe(title);
  });
});

describe('two editors', () => {
  it('both publish when they change different records', async () => {
    const { editor, colleague, bundle } = await startServer();
    await colleague.putRecord('articles', ARTICLE);
    await editor.putRecord('notices', SADAT_CLOSURE, bundle.bundleVersion);
    const { articles, notices } = await editor.getBundle();
    expect([articles[0], notices[0]]).toEqual([ARTICLE, SADAT_CLOSURE]);
  });

  it('conflict on the same record, and the second learns what changed', async () => {
    const { editor, colleague, bundle } = await startServer();
    const [tier] = bundle.ticketTiers;
    await colleague.putRecord('ticketTiers', { ...tier, priceEGP: 11 });
    const { status, body } = await editor.putRecord(
      'ticketTiers',
      { ...tier, priceEGP: 12 },
      bundle.bundleVersion,
    );
    expect(status).toBe(409);
    expect(formatFindings(body.details)).toEqual([
      'Changed by colleague in Fares: Up to 8 stops: 10 → 11 EGP',
    ]);
  });

  it('keep a closure that was posted after the other exported the content', async () => {
    const { editor, colleague, bundle } = await startServer();
    await colleague.putRecord('notices', SADAT_CLOSURE);
    await editor.publish({
      kind: 'bundle',
      baseVersion: bundle.bundleVersion,
      bundle: { ...bundle, fines: [] },
    });
    expect(await editor.getBundle()).toMatchObject({ fines: [], notices: [SADAT_CLOSURE] });
  });

  it('keep a closure when the other publishes the starter content', async () => {
    const { editor, colleague } = await startServer();
    await colleague.putRecord('notices', SADAT_CLOSURE);
    await editor.publishStarter();
    expect((await editor.getBundle()).notices).toEqual([SADAT_CLOSURE]);
  });
});

describe('one editor', () => {
  it('can correct an export and publish it again', async () => {
    const { editor, bundle } = await startServer();
    for (const priceEGP of [110, 11]) {
      bundle.ticketTiers[0].priceEGP = priceEGP;
      await editor.publish({ kind: 'bundle', baseVersion: bundle.bundleVersion, bundle });
    }
    expect((await editor.getBundle()).ticketTiers[0].priceEGP).toBe(11);
  });
});

describe('history', () => {
  it('says who published what, newest first', async () => {
    const { editor, colleague } = await startServer();
    await colleague.putRecord('notices', SADAT_CLOSURE);
    const { releases } = (await editor.request('releases')).body;
    expect(releases.map(({ publisher }) => publisher)).toEqual(['colleague', 'editor']);
    expect(releases[0].summary.differences[0].text.ar).toContain(SADAT_CLOSURE.titleAr);
  });

  it('continues before a given version', async () => {
    const { editor, bundle } = await startServer();
    const { body } = await editor.putRecord('notices', SADAT_CLOSURE);
    const { releases } = (await editor.request(`releases?before=${body.version}`)).body;
    expect(releases.map(({ version }) => version)).toEqual([bundle.bundleVersion]);
  });

  it('restores old content as a new version, without reopening a closed station', async () => {
    const { editor, bundle } = await startServer();
    await editor.putRecord('articles', ARTICLE);
    const closure = await editor.putRecord('notices', SADAT_CLOSURE);
    await editor.publish({ kind: 'restore', version: bundle.bundleVersion });
    const restored = await editor.getBundle();
    expect(restored).toMatchObject({ articles: bundle.articles, notices: [SADAT_CLOSURE] });
    expect(restored.bundleVersion).toBeGreaterThan(closure.body.version);
  });
});
