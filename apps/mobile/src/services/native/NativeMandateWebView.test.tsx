import { render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';
import { NativeMandateWebView } from './NativeMandateWebView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const ORIGIN = 'https://api.garbi.example';
const FORM_URL = `${ORIGIN}/mandate/form?token=abc`;

function renderWebView() {
  const listeners = { onLoad: jest.fn(), onSigned: jest.fn(), onLoadError: jest.fn() };
  render(<NativeMandateWebView url={FORM_URL} {...listeners} />);
  return { ...listeners, webViewProps: screen.UNSAFE_getByType(WebView).props };
}

it.each([
  [FORM_URL, true],
  [`${ORIGIN}/mandate/signed?language=ca`, true],
  [`${ORIGIN}.other.example/`, false],
  [`${ORIGIN}:8443/`, false],
  ['http://api.garbi.example/', false],
  ['tel:+34930000000', false],
])('decides navigation to %s by its origin (allowed: %s)', (url, isAllowed) => {
  const { webViewProps } = renderWebView();

  expect(webViewProps.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

it('hands no URL to another app or window', () => {
  const { webViewProps } = renderWebView();

  expect(webViewProps).toMatchObject({ originWhitelist: ['*'], setSupportMultipleWindows: false });
});

it('reports the signature when the confirmation page loads', () => {
  const { webViewProps, onSigned } = renderWebView();

  webViewProps.onLoad({ nativeEvent: { url: `${ORIGIN}/mandate/signed?language=ca` } });

  expect(onSigned).toHaveBeenCalledTimes(1);
});

it('reports the form as loaded and not as signed', () => {
  const { webViewProps, onLoad, onSigned } = renderWebView();

  webViewProps.onLoad({ nativeEvent: { url: FORM_URL } });

  expect(onLoad).toHaveBeenCalledTimes(1);
  expect(onSigned).not.toHaveBeenCalled();
});

it.each([
  [400, 0],
  [410, 0],
  [502, 1],
])('after HTTP status %i, reports %i load errors', (statusCode, expectedCount) => {
  const { webViewProps, onLoadError } = renderWebView();

  webViewProps.onHttpError({ nativeEvent: { statusCode } });

  expect(onLoadError).toHaveBeenCalledTimes(expectedCount);
});

it.each(['onError', 'onRenderProcessGone', 'onContentProcessDidTerminate'])(
  'reports %s as a load error',
  (eventName) => {
    const { webViewProps, onLoadError } = renderWebView();

    webViewProps[eventName]();

    expect(onLoadError).toHaveBeenCalledTimes(1);
  },
);
