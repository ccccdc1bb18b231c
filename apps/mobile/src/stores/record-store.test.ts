import storageFormat1 from '../../test/fixtures/storage-format-1.json';
import { launchStores } from '../../test/launch-stores';
import { createStorageDouble } from '../../test/storage-double';

function createTrip(id, sortIndex = 0) {
  return {
    id,
    name: id,
    originId: 'maadi',
    destId: 'dokki',
    createdAt: '2027-01-01T08:00:00.000Z',
    sortIndex,
  };
}

const getTripIds = ({ stores }) => stores.records.trips.getState().items.map(({ id }) => id);
const saveTrip = ({ stores }, trip) => stores.records.trips.getState().save(trip);

async function createStorageWithTwoTrips() {
  const app = await launchStores();
  await Promise.all([saveTrip(app, createTrip('work', 0)), saveTrip(app, createTrip('home', 1))]);
  return app.storage;
}

it('restores records after a restart', async () => {
  expect(getTripIds(await launchStores({ storage: await createStorageWithTwoTrips() }))).toEqual([
    'work',
    'home',
  ]);
});

it('reports a save on full storage as failed, and does not list it', async () => {
  const app = await launchStores();
  app.storage.capacityBytes = 0;
  expect(await saveTrip(app, createTrip('work'))).toBe(false);
  expect(getTripIds(app)).toEqual([]);
});

it('refuses a record that Android could not read back', async () => {
  const app = await launchStores();
  expect(await saveTrip(app, { ...createTrip('work'), name: 'x'.repeat(3_000_000) })).toBe(false);
});

it.each([
  ['invalid JSON', '{"formatVersion":1,"rec'],
  ['a missing field', '{"formatVersion":1,"record":{"id":"work"}}'],
  ['a later format', JSON.stringify({ formatVersion: 2, record: createTrip('work') })],
])('skips a record with %s and leaves it stored', async (_name, text) => {
  const storage = await createStorageWithTwoTrips();
  storage.entries.set('raseef/records/trips/work', text);
  const app = await launchStores({ storage });
  await saveTrip(app, createTrip('gym', 2));
  expect(getTripIds(app)).toEqual(['home', 'gym']);
  expect(storage.entries.get('raseef/records/trips/work')).toBe(text);
});

it('reads every record when one read fails', async () => {
  const storage = await createStorageWithTwoTrips();
  storage.getItem.mockRejectedValueOnce(new Error('busy'));
  expect(getTripIds(await launchStores({ storage }))).toEqual(['work', 'home']);
});

it('keeps unread records when the rider saves while reads fail', async () => {
  const storage = await createStorageWithTwoTrips();
  const app = await launchStores({
    storage: { ...storage, getItem: () => Promise.reject(new Error('busy')) },
  });
  expect(app.stores.storageStatus.getState().hasUnreadStores).toBe(true);
  await saveTrip(app, createTrip('gym', 2));
  expect(getTripIds(await launchStores({ storage }))).toEqual(['work', 'home', 'gym']);
});

it('bounds the error log', async () => {
  const app = await launchStores();
  for (let index = 0; index < 50; index += 1)
    app.stores.logError('bundleInvalid', `problem ${index}`);
  expect(await app.getErrorCodes()).toHaveLength(30);
  expect(app.storage.entries.size).toBe(30);
});

describe('storage written in format 1', () => {
  it.each(['trips', 'favourites', 'zoneCalcs', 'complaintDrafts', 'downloadedFiles', 'rides'])(
    'opens with its %s',
    async (name) => {
      const { stores } = await launchStores({ storage: createStorageDouble(storageFormat1) });
      const [, storedText] = Object.entries(storageFormat1).find(([key]) =>
        key.startsWith(`raseef/records/${name}/`),
      );
      expect(stores.records[name].getState().items).toEqual([JSON.parse(storedText).record]);
    },
  );

  it('opens with its preferences', async () => {
    const { stores } = await launchStores({ storage: createStorageDouble(storageFormat1) });
    expect(stores.preferences.getState()).toMatchObject({
      language: 'ar',
      theme: 'dark',
      textScale: 1.5,
      riderCategory: 'student',
      stepFree: true,
    });
  });

  it('opens with its cached bundle', async () => {
    expect(
      (await launchStores({ storage: createStorageDouble(storageFormat1) })).getBundleVersion(),
    ).toBe(4);
  });
});
