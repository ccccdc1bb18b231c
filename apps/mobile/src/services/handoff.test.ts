import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { deviceHandoff } from './handoff';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

it.each(['https://example.org/page', 'tel:16048', 'mailto:press@example.org'])(
  'opens %s',
  async (url) => {
    expect(await deviceHandoff.openLink(url)).toBe(true);
    expect(openURL).toHaveBeenCalledWith(url);
  },
);

it.each(['http://example.org', 'javascript:alert(1)', 'file:///data/app.db', 'intent://scan'])(
  'never opens %s',
  async (url) => {
    expect(await deviceHandoff.openLink(url)).toBe(false);
    expect(openURL).not.toHaveBeenCalled();
  },
);

it('resolves to false when no app handles a link', async () => {
  openURL.mockRejectedValueOnce(new Error('No Activity found'));
  expect(await deviceHandoff.openLink('tel:16048')).toBe(false);
});

it('resolves to false when the clipboard fails', async () => {
  setStringAsync.mockRejectedValueOnce(new Error('Unavailable'));
  expect(await deviceHandoff.copyText('text')).toBe(false);
});
