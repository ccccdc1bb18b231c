import { expect } from '../support/fixtures';
import { PDF_FILE, test } from './desk-fixtures';

async function mergeEdits(desk) {
  await desk.press('Review');
  await desk.press('Add my edits to theirs');
}

test('an edit begins from the newest release, however old the list is', async ({ desk, page }) => {
  const [guide] = (await desk.getBundle()).guides;
  await desk.signIn('/guides');
  await expect(page.getByText(guide.title, { exact: true })).toBeVisible();
  await desk.publishAsColleague('guides', { ...guide, title: 'Their new title' });
  await desk.pressInRow(guide.title, 'Edit');
  await expect(desk.getInput('Title in English')).toHaveValue('Their new title');
});

test('the files that two editors add to one tender are both kept', async ({ desk }) => {
  const getTender = async () => (await desk.getBundle()).tenders.at(-1);
  const tender = await getTender();
  const [file] = tender.files;
  await desk.signIn(`/tenders/edit/${tender.id}`);
  await desk.pickFile(PDF_FILE);
  await desk.publishAsColleague('tenders', {
    ...tender,
    files: [file, { ...file, id: 'annex', name: 'Annex.pdf' }],
  });
  await mergeEdits(desk);
  await desk.publish();
  expect((await getTender()).files.map(({ name }) => name)).toEqual([
    file.name,
    'Annex.pdf',
    PDF_FILE.name,
  ]);
});

test('the stations that two editors add to one notice are both kept', async ({ desk }) => {
  const notice = {
    id: 'elevators',
    kind: 'elevatorOut',
    title: 'Elevator out of service at Helwan',
    stationIds: ['helwan'],
    startsAt: '2099-01-01',
  };
  await desk.publishAsColleague('notices', notice);
  await desk.signIn(`/notices/edit/${notice.id}`);
  await desk.pickStation('Opera');
  await desk.publishAsColleague('notices', {
    ...notice,
    title: `${notice.title}, Attaba`,
    stationIds: ['helwan', 'attaba'],
  });
  await mergeEdits(desk);
  await desk.publish();
  expect((await desk.getBundle()).notices[0]).toMatchObject({
    title: `${notice.title}, Attaba, Opera`,
    stationIds: ['helwan', 'attaba', 'opera'],
  });
});

test('a text that both editors changed is named before it is replaced', async ({ desk, page }) => {
  const [, guide] = (await desk.getBundle()).guides;
  await desk.signIn(`/guides/edit/${guide.id}`);
  await desk.getInput('Title in English').fill('My title');
  await desk.publishAsColleague('guides', { ...guide, title: 'Their title' });
  await mergeEdits(desk);
  await expect(page.getByRole('dialog')).toContainText(
    /"Their title" → "My title".*Your colleague changed this too/,
  );
});
