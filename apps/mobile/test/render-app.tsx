import { createStarterBundleJson } from '@raseef/shared/testing';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppProviders } from '../src/shell/AppProviders';
import { launchStores } from './launch-stores';

/** Lets content that waits for the first frame render. */
export function advanceFrame() {
  return act(() => jest.advanceTimersByTimeAsync(20));
}

/** Renders the whole app at `initialUrl`, with `bundle` already downloaded. */
export async function renderApp(
  initialUrl: string,
  { bundle = createStarterBundleJson(), language = 'en', ...overrides } = {},
) {
  const { stores, refreshWith, ...services } = await launchStores({
    // Skia needs its native module, so the map stays in its loading state.
    graphics: { load: () => new Promise(() => {}) },
    ...overrides,
  });
  await refreshWith(bundle);
  await stores.preferences.getState().setPreference('language', language);
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders services={services} stores={stores}>
        {children}
      </AppProviders>
    ),
  });
  await advanceFrame();
  return stores;
}

export async function pressButton(name) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}
