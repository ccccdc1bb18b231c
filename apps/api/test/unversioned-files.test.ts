import { createStarterBundleJson } from '@raseef/shared/testing';
import { describe, expect, it } from 'vitest';
import { formatFindings } from './support/api-client';
import { ARTICLE, SADAT_CLOSURE } from './support/records';
import { startEmptyServer, startServer } from './support/test-server';

const SMOKING = { id: 'smoking', violation: 'Smoking', amountEGP: 10 };
const LITTER = { id: 'litter', violation: 'Litter', amountEGP: 20 };

async function startServerWithFines() {
  const server = await startEmptyServer();
  await server.editor.publishStarter({ fines: [SMOKING, LITTER] });
  return server;
}

/** Uploads the two fines as a CSV file, and publishes it unless it is refused. */
async function publishFinesCsv(client, smokingAmount, litterAmount) {
  const csv = `id,violation,amount\nsmoking,Smoking,${smokingAmount}\nlitter,Litter,${litterAmount}`;
  const review = await client.post('tables?fileName=fines.csv', csv);
  return review.status === 200 ? client.publish(review.body.change) : review;
}

async function getFineAmounts(client) {
  return (await client.getBundle()).fines.map(({ amountEGP }) => amountEGP);
}

describe('a CSV file that names no release', () => {
  it('is refused when it lacks a colleague’s change, with what changed and why', async () => {
    const { editor, colleague } = await startServerWithFines();
    await publishFinesCsv(colleague, 12, 20);
    const { body } = await publishFinesCsv(editor, 10, 25);
    expect(formatFindings(body.details)).toEqual([
      'Changed by colleague in Fines: Smoking: 10 → 12 EGP',
      expect.stringContaining('does not say which release'),
    ]);
  });

  it('is published when it holds the colleague’s change', async () => {
    const { editor, colleague } = await startServerWithFines();
    await publishFinesCsv(colleague, 12, 20);
    await publishFinesCsv(editor, 12, 25);
    expect(await getFineAmounts(editor)).toEqual([12, 25]);
  });

  it('is refused when it sets the only value that a colleague changed', async () => {
    const { editor, colleague } = await startServerWithFines();
    await publishFinesCsv(colleague, 12, 20);
    expect((await publishFinesCsv(editor, 15, 20)).status).toBe(409);
  });

  it('is refused when it holds a later change but lacks an earlier one', async () => {
    const { editor, colleague } = await startServerWithFines();
    await publishFinesCsv(colleague, 10, 22);
    await publishFinesCsv(colleague, 12, 22);
    expect((await publishFinesCsv(editor, 12, 20)).status).toBe(409);
  });

  it('is refused when it holds only most of a colleague’s change', async () => {
    const { editor, colleague } = await startServerWithFines();
    const noise = { id: 'noise', violation: 'Noise', amountEGP: 30 };
    await colleague.publishStarter({
      fines: [{ ...SMOKING, amountEGP: 12 }, { ...LITTER, amountEGP: 22 }, noise],
    });
    expect((await publishFinesCsv(editor, 12, 22)).status).toBe(409);
  });

  it('is refused however many releases ago the change that it lacks was made', async () => {
    const { editor, colleague } = await startServerWithFines();
    for (let count = 0; count <= 10; count += 1)
      await publishFinesCsv(colleague, 12, 20 + (count % 2));
    expect((await publishFinesCsv(editor, 10, 25)).status).toBe(409);
  });

  it('is refused when it lacks a row that a colleague added', async () => {
    const { editor, colleague } = await startServerWithFines();
    await colleague.putRecord('fines', { id: 'noise', violation: 'Noise', amountEGP: 30 });
    expect((await publishFinesCsv(editor, 15, 20)).status).toBe(409);
  });

  it('is judged only by the columns that it has', async () => {
    const { editor, colleague } = await startServerWithFines();
    await colleague.publishStarter({
      fines: [
        { ...SMOKING, violationAr: 'التدخين', amountEGP: 12 },
        { ...LITTER, violationAr: 'إلقاء القمامة' },
      ],
    });
    expect((await publishFinesCsv(editor, 10, 25)).status).toBe(409);
  });

  it('is not blocked by a change to another table', async () => {
    const { editor, colleague } = await startServerWithFines();
    await colleague.putRecord('articles', ARTICLE);
    expect((await publishFinesCsv(editor, 15, 20)).status).toBe(201);
  });

  it('can undo its own editor’s change', async () => {
    const { editor } = await startServerWithFines();
    await publishFinesCsv(editor, 100, 20);
    await publishFinesCsv(editor, 10, 20);
    expect(await getFineAmounts(editor)).toEqual([10, 20]);
  });
});

describe('a bundle that names no release', () => {
  it('keeps what a colleague added and changed, however often it is published', async () => {
    const { editor, colleague } = await startServerWithFines();
    await colleague.putRecord('articles', ARTICLE);
    await publishFinesCsv(colleague, 12, 20);
    await editor.publishStarter({ fines: [SMOKING, { ...LITTER, amountEGP: 25 }] });
    await editor.publishStarter({ fines: [SMOKING, { ...LITTER, amountEGP: 30 }] });
    expect(await editor.getBundle()).toMatchObject({
      articles: expect.arrayContaining([ARTICLE]),
      fines: [{ amountEGP: 12 }, { amountEGP: 30 }],
    });
  });

  it('is refused when it edits a record that a colleague changed', async () => {
    const { editor, colleague } = await startServerWithFines();
    await publishFinesCsv(colleague, 12, 20);
    const { body } = await editor.publishStarter({
      fines: [{ ...SMOKING, amountEGP: 15 }, LITTER],
    });
    expect(formatFindings(body.details)).toEqual([
      'Changed by colleague in Fines: Smoking: 10 → 12 EGP',
    ]);
  });

  it('keeps a colleague’s closure beside its own notices', async () => {
    const { editor, colleague } = await startServer();
    await colleague.putRecord('notices', SADAT_CLOSURE);
    await editor.publishStarter({ notices: [{ ...SADAT_CLOSURE, id: 'other' }] });
    const { notices } = await editor.getBundle();
    expect(notices.map(({ id }) => id)).toEqual([SADAT_CLOSURE.id, 'other']);
  });

  it('keeps a colleague’s article when its version is from another server', async () => {
    const { editor, colleague } = await startServer();
    await colleague.putRecord('articles', ARTICLE);
    await editor.publish({ kind: 'bundle', baseVersion: 5, bundle: createStarterBundleJson() });
    expect((await editor.getBundle()).articles).toContainEqual(ARTICLE);
  });
});
