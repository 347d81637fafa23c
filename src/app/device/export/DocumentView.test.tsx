import { fireEvent, render, screen } from '@testing-library/react-native';

import { DocumentView } from './DocumentView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const getWebView = () => screen.getByLabelText('PDF preview');

beforeEach(() => {
  render(<DocumentView html="<p>" label="PDF preview" />);
});

it('disables scripts', () => {
  expect(getWebView()).toHaveProp('javaScriptEnabled', false);
});

it.each(['contentProcessDidTerminate', 'renderProcessGone'])('remounts after %s', (eventName) => {
  const terminatedWebView = getWebView();

  fireEvent(terminatedWebView, eventName);

  expect(getWebView() === terminatedWebView).toBe(false);
});
