import { parseBundle } from '@raseef/shared';
import {
  createMutationArbitrary,
  createNotice,
  createSpecOnlyBundleJson,
} from '@raseef/shared/testing';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import fc from 'fast-check';
import { RefreshControl } from 'react-native';
import { advanceFrame, renderApp } from '../../test/render-app';
import { deviceFeedback } from '../services/feedback';

const CRASH_TITLE = 'This screen could not be shown';
const location = {
  getPermission: async () => 'granted',
  getPosition: async () => ({
    status: 'located',
    position: { lat: 30.039, lng: 31.213 },
    isApproximate: false,
  }),
};

async function pressButton(name) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

it('opens a trip from a deep link', async () => {
  await renderApp('/trip?from=maadi&to=dokki');
  expect(screen.getByText('28 min')).toBeOnTheScreen();
});

it.each([
  ['ain-helwan', 'محطة واحدة'],
  ['helwan-university', 'محطتان'],
  ['wadi-hof', '3 محطات'],
  ['hadayek-el-maadi', '11 محطة'],
])('counts the stops from Helwan to %s as %s', async (destId, expectedText) => {
  await renderApp(`/trip?from=helwan&to=${destId}`, { language: 'ar' });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('aligns Arabic text "left", which native text mirrors', async () => {
  await renderApp('/', { language: 'ar' });
  expect(screen.getByText('إلى أين؟')).toHaveStyle({ textAlign: 'left' });
});

it('refreshes on pull', async () => {
  const stores = await renderApp('/');
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(stores.content.getState().hasRefreshFailed).toBe(true);
});

it('lists the nearest stations in a build without a map', async () => {
  await renderApp('/nearest', { location, ProviderMap: undefined });
  expect(screen.getByRole('button', { name: 'Start a trip from Dokki' })).toBeOnTheScreen();
});

it('offers to copy a number that no app can dial', async () => {
  const handoff = { openLink: async () => false, copyText: jest.fn(async () => true) };
  await renderApp('/contact', { handoff });
  await pressButton('Metro hotline');
  await pressButton('Copy');
  expect(handoff.copyText).toHaveBeenCalledWith('16048');
});

it('keeps the screen awake from the start of a ride to its end', async () => {
  const setKeepAwake = jest.fn();
  await renderApp('/trip?from=maadi&to=dokki', { feedback: { ...deviceFeedback, setKeepAwake } });
  await pressButton('Start trip');
  await pressButton('End trip');
  expect(setKeepAwake.mock.calls).toEqual([[true], [false]]);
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
