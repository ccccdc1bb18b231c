import { fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { WebPage } from './WebPage';

const PORTAL_URL = 'https://portal.test/';

function renderPage(props = {}) {
  const handlers = { onLoad: jest.fn(), onError: jest.fn() };
  render(<WebPage url={PORTAL_URL} title="Portal" {...handlers} {...props} />);
  return handlers;
}

it.each([
  ['https://login.test/', true],
  ['http://portal.test/', false],
  ['https://portal.test@other.test/', false],
  ['intent://scan', false],
  ['file:///data/app.db', false],
])('navigation to %s is allowed: %s', (url, isAllowed) => {
  renderPage();
  expect(screen.root.props.onShouldStartLoadWithRequest({ url, isTopFrame: true })).toBe(isAllowed);
});

it.each([
  ['https://help.test/', 'https://help.test/'],
  ['http://help.test/', PORTAL_URL],
])('a new window for %s shows %s', (targetUrl, expectedUrl) => {
  renderPage();
  fireEvent(screen.root, 'openWindow', { nativeEvent: { targetUrl } });
  expect(screen.root.props.source).toEqual({ uri: expectedUrl });
});

it('reports the URL that has loaded', () => {
  const { onLoad } = renderPage();
  fireEvent(screen.root, 'navigationStateChange', { url: 'https://login.test/', loading: false });
  expect(onLoad).toHaveBeenCalledWith('https://login.test/');
});

it.each(['error', 'httpError', 'renderProcessGone'])(
  'reports the %s event as a failure',
  (eventName) => {
    const { onError } = renderPage();
    fireEvent(screen.root, eventName, { nativeEvent: {} });
    expect(onError).toHaveBeenCalledTimes(1);
  },
);

it('leaves an HTTP error after the first page to the site', () => {
  const { onError } = renderPage();
  fireEvent(screen.root, 'navigationStateChange', { url: PORTAL_URL, loading: false });
  fireEvent(screen.root, 'httpError', { nativeEvent: { statusCode: 422 } });
  expect(onError).not.toHaveBeenCalled();
});

it("returns to the site's previous page on the system's Back", () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const nativeView = { goBack: jest.fn() };
  render(<WebPage url={PORTAL_URL} onLoad={() => {}} />, { createNodeMock: () => nativeView });
  fireEvent(screen.root, 'navigationStateChange', {
    url: 'https://portal.test/terms',
    canGoBack: true,
  });
  addListener.mock.calls[0][1]();
  expect(nativeView.goBack).toHaveBeenCalledTimes(1);
});

it('keeps the URL of an embed inside its attribute', () => {
  renderPage({ isEmbed: true, url: 'https://video.test/"><script>' });
  expect(screen.root.props.source.html).toContain('src="https://video.test/%22%3E%3Cscript%3E"');
});
