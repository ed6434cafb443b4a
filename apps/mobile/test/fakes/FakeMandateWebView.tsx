import { View } from 'react-native';
import type { MandateWebViewProps } from '../../src/services/mandate-web-view';

/** Exposes its props on a host element, so a test can read `url` and fire `signed` or `loadError`. */
export function FakeMandateWebView(props: MandateWebViewProps) {
  return <View testID="mandate-web-view" {...props} />;
}
