import type { MandateWebViewProps } from '@garbi/mobile/services/mandate-web-view';
import { MANDATE_SIGNED_PATH } from '@garbi/shared';
import type { ReactNode } from 'react';
import { phoneStore } from './simulated-phone';

export function PreviewMandateWebView({
  url,
  onLoad,
  onSigned,
  onLoadError,
}: MandateWebViewProps): ReactNode {
  /** A cross-origin frame hides its location and status, so this requests `url`, which redirects once signed. */
  async function reportPageState(): Promise<void> {
    const response = await fetch(url, { cache: 'no-store' }).catch(() => null);
    if (!response || response.status >= 500 || !phoneStore.getState().isOnline) onLoadError();
    else if (new URL(response.url).pathname === MANDATE_SIGNED_PATH) onSigned();
    else onLoad();
  }

  return (
    <iframe
      title="SEPA mandate"
      src={url}
      onLoad={() => void reportPageState()}
      style={{ flex: 1, border: 0 }}
    />
  );
}
