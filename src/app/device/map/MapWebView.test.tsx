import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { MapWebView } from './MapWebView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderWebView(props, nativeMethods = {}) {
  render(<MapWebView html="<p>" accessibilityLabel="Map" {...props} />, {
    createNodeMock: () => nativeMethods,
  });
  return screen.getByLabelText('Map');
}

it('posts a message to the page', () => {
  const ref = createRef();
  const postMessage = jest.fn();
  renderWebView({ ref }, { postMessage });

  ref.current.postMessage('{"type":"showBounds"}');

  expect(postMessage).toHaveBeenCalledWith('{"type":"showBounds"}');
});

it('reports the text of a message from the page', () => {
  const onMessage = jest.fn();

  fireEvent(renderWebView({ onMessage }), 'message', { nativeEvent: { data: '{"type":"ready"}' } });

  expect(onMessage).toHaveBeenCalledWith('{"type":"ready"}');
});

it.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'reports %s as a termination',
  (eventName) => {
    const onTerminate = jest.fn();

    fireEvent(renderWebView({ onTerminate }), eventName);

    expect(onTerminate).toHaveBeenCalledTimes(1);
  },
);
