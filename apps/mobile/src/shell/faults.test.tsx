import { parseBundle } from '@raseef/shared';
import {
  createMutationArbitrary,
  createNotice,
  createSpecOnlyBundleJson,
} from '@raseef/shared/testing';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import fc from 'fast-check';
import { advanceFrame, pressButton, renderApp } from '../../test/render-app';
import { ListCell } from '../components/ui/ListCell';

const CRASH_TITLE = 'This screen could not be shown';
const location = {
  getPermission: async () => 'granted',
  getPosition: async () => ({
    status: 'located',
    position: { lat: 30.039, lng: 31.213 },
    isApproximate: false,
  }),
};

it('lists the nearest stations in a build without a map', async () => {
  await renderApp('/nearest', { location, ProviderMap: undefined });
  expect(screen.getByRole('button', { name: 'Start a trip from Dokki' })).toBeOnTheScreen();
});

it('ignores the late layout event of a row that a search has removed', async () => {
  await renderApp('/fines');
  const { onLayout } = screen.UNSAFE_getAllByType(ListCell).at(-1).children[0].props;
  fireEvent.changeText(screen.getByRole('searchbox'), 'smoking');
  expect(() => onLayout({ nativeEvent: { layout: { width: 320, height: 80 } } })).not.toThrow();
});

describe('a screen that throws', () => {
  function BrokenMap() {
    throw new TypeError('Cannot draw 30.039,31.213');
  }

  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());

  it('offers a way Home', async () => {
    await renderApp('/nearest', { location, ProviderMap: BrokenMap });
    await pressButton('Go to Home');
    expect(screen.getByText('Where to?')).toBeOnTheScreen();
  });

  it('is logged without its message', async () => {
    const stores = await renderApp('/nearest', { location, ProviderMap: BrokenMap });
    expect(stores.errorLog.getState().items).toMatchObject([
      { code: 'screenCrashed', detail: 'TypeError' },
    ]);
  });
});

it('renders every screen with each mutated bundle that parseBundle accepts', async () => {
  const json = {
    ...createSpecOnlyBundleJson(),
    notices: [createNotice('elevatorOut', ['s2'], { lineId: 'l1' })],
  };
  const bundles = fc
    .sample(createMutationArbitrary(json), { seed: 1, numRuns: 100 })
    .flatMap((mutatedJson) => parseBundle(mutatedJson).bundle ?? []);
  const stores = await renderApp('/', { bundle: json, location, ProviderMap: undefined });
  const paths = [
    '/trip?from=s1&to=s5',
    '/settings',
    '/zones?from=s1&to=s5',
    '/station/s2',
    '/article/info',
    '/tenders/n1',
    '/nearest',
    '/landmarks',
    '/fines',
    '/accessibility',
    '/subscriptions',
    '/tenders',
    '/commercial',
    '/media',
    '/contact',
    '/complaints',
    '/notices',
  ];

  for (const path of paths) {
    await act(async () => router.replace(path));
    await advanceFrame();
    for (const bundle of bundles) {
      act(() => stores.content.setState({ bundle }));
      expect([path, screen.queryByText(CRASH_TITLE)]).toEqual([path, null]);
    }
  }
  expect(bundles.length).toBeGreaterThan(8);
});
