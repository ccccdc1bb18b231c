import { act, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';
import { pressButton, renderApp } from '../../test/render-app';
import { deviceFeedback } from '../services/feedback';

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
