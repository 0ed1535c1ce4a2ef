import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ArticleView } from '@/device/articleView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderWebView() {
  const openUrl = jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue(true);
  render(<ArticleView html="<p>Text</p>" title="Title" />);
  return { openUrl, props: screen.getByLabelText('Title').props };
}

test('scripts are off', () => {
  expect(renderWebView().props.javaScriptEnabled).toBe(false);
});

test('a link opens outside the web view', () => {
  const { props, openUrl } = renderWebView();

  expect(props.onShouldStartLoadWithRequest({ url: 'https://example.com/' })).toBe(false);
  expect(openUrl).toHaveBeenCalledWith('https://example.com/');
});

test('a link with another scheme opens nowhere', () => {
  const { props, openUrl } = renderWebView();

  expect(props.onShouldStartLoadWithRequest({ url: 'file:///data' })).toBe(false);
  expect(openUrl).not.toHaveBeenCalled();
});
