import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { WebHost } from '@/platform/device/WebHost';

const mockPostToWebView = jest.fn();
let mockNativeWebMessages;

jest.mock('@/platform/device/specs/NativeWebMessagesAndroid', () => ({
  __esModule: true,
  get default() {
    return mockNativeWebMessages;
  },
}));
jest.mock('react-native-webview', () => ({
  WebView: function WebView({ ref, ...props }) {
    ref.current = { postMessage: mockPostToWebView };
    return jest
      .requireActual('react')
      .createElement('WebView', { ...props, testID: 'page' });
  },
}));

function renderHost(props = {}) {
  const ref = createRef();
  render(<WebHost ref={ref} html="<p>" {...props} />);
  return { host: ref.current, webViewProps: screen.getByTestId('page').props };
}

beforeEach(() => {
  mockNativeWebMessages = null;
  mockPostToWebView.mockClear();
});

it('lets the page navigate only to itself', () => {
  const { onShouldStartLoadWithRequest, source } = renderHost().webViewProps;
  const urls = [source.baseUrl, 'https://other.invalid/', 'tel:1'];
  expect(urls.filter(url => onShouldStartLoadWithRequest({ url }))).toEqual([
    source.baseUrl,
  ]);
});

it('posts through the library on iOS', () => {
  renderHost().host.postMessage('chunk');
  expect(mockPostToWebView).toHaveBeenCalledWith('chunk');
});

it('posts a web message on Android', () => {
  mockNativeWebMessages = { postMessage: jest.fn() };
  jest
    .spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get')
    .mockReturnValue(() => 12);
  renderHost().host.postMessage('chunk');
  expect(mockNativeWebMessages.postMessage).toHaveBeenCalledWith(12, 'chunk');
});

it.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'reports %s as a termination',
  eventName => {
    const onTerminated = jest.fn();
    renderHost({ onTerminated }).webViewProps[eventName]();
    expect(onTerminated).toHaveBeenCalled();
  },
);
