export interface MandateWebViewProps {
  /** Navigation is limited to the origin of this URL. */
  url: string;
  onLoad: () => void;
  /** Called when the page reaches `MANDATE_SIGNED_PATH`. */
  onSigned: () => void;
  onLoadError: () => void;
}
