export function PreviewMandateWebView(): null {
  return null;
}
