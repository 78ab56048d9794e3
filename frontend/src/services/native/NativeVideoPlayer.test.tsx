import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativeVideoPlayer } from './NativeVideoPlayer';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderPlayer() {
  const onError = jest.fn();
  const isUrlAllowed = (url: string) => url.startsWith('https://');
  render(<NativeVideoPlayer url="https://video.test/1" title="Serve" isUrlAllowed={isUrlAllowed} onError={onError} />);
  return { webView: screen.getByLabelText('Serve'), onError };
}

test.each([
  ['https://video.test/2', true],
  ['about:blank', true],
  ['http://video.test/2', false],
  ['intent://video', false],
])('the permission to load %s is %s', (url, expected) => {
  const { webView } = renderPlayer();

  expect(webView.props.onShouldStartLoadWithRequest({ url })).toBe(expected);
});

test.each(['error', 'httpError'])('the %s event reports a failure', (eventName) => {
  const { webView, onError } = renderPlayer();

  fireEvent(webView, eventName);

  expect(onError).toHaveBeenCalledTimes(1);
});
