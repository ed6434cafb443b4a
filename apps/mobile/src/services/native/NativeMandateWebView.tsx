import { MANDATE_SIGNED_PATH } from '@garbi/shared';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { MandateWebViewProps } from '../mandate-web-view';

/** A 4xx page explains a field error or an expired link, and must stay visible. */
const MIN_SERVER_ERROR_STATUS = 500;

/** The library opens a URL outside `originWhitelist` in another app, so every URL goes to the origin check. */
const ALL_ORIGINS = ['*'];

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });

export function NativeMandateWebView({ url, onLoad, onSigned, onLoadError }: MandateWebViewProps): ReactNode {
  const { origin } = new URL(url);

  function handlePageLoad(pageUrl: string): void {
    const [urlWithoutQuery] = pageUrl.split('?');
    if (urlWithoutQuery === `${origin}${MANDATE_SIGNED_PATH}`) onSigned();
    else onLoad();
  }

  function handleHttpError(statusCode: number): void {
    if (statusCode >= MIN_SERVER_ERROR_STATUS) onLoadError();
  }

  return (
    <WebView
      source={{ uri: url }}
      style={styles.webView}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={(request) => request.url.startsWith(`${origin}/`)}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      javaScriptEnabled={false}
      incognito
      onLoad={({ nativeEvent }) => handlePageLoad(nativeEvent.url)}
      onHttpError={({ nativeEvent }) => handleHttpError(nativeEvent.statusCode)}
      onError={onLoadError}
      onRenderProcessGone={onLoadError}
      onContentProcessDidTerminate={onLoadError}
    />
  );
}
