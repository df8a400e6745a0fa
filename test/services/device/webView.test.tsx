import { render } from '@testing-library/react-native';
import { WebView as NativeWebView } from 'react-native-webview';

import { createDeviceWebView } from '@/services/device/webView';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

function renderWebView() {
  const { View } = createDeviceWebView();
  const handlers = { onMessage: jest.fn(), onProcessTerminated: jest.fn() };
  render(<View ref={null} html="<p></p>" {...handlers} />);
  const [nativeProps] = (NativeWebView as unknown as jest.Mock).mock.lastCall;
  return { ...handlers, nativeProps };
}

test('passes on the data of a message', () => {
  const { nativeProps, onMessage } = renderWebView();
  nativeProps.onMessage({ nativeEvent: { data: '{"type":"ready"}', url: 'about:blank' } });
  expect(onMessage).toHaveBeenCalledWith('{"type":"ready"}');
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])('reports %s', (eventName) => {
  const { nativeProps, onProcessTerminated } = renderWebView();
  nativeProps[eventName]({ nativeEvent: {} });
  expect(onProcessTerminated).toHaveBeenCalledTimes(1);
});

test('allows no navigation except to the inline page', () => {
  const { onShouldStartLoadWithRequest } = renderWebView().nativeProps;
  expect(onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
  expect(onShouldStartLoadWithRequest({ url: 'https://example.org/' })).toBe(false);
});
