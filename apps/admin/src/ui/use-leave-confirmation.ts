import { useEffect } from 'react';

function cancelUnlessConfirmed(event: Event): void {
  if (!window.confirm('Leave this page? Your changes have not been saved.')) event.preventDefault();
}

function handleClick(event: MouseEvent): void {
  const link = event.target instanceof Element && event.target.closest('a');
  const opensNewTab = event.ctrlKey || event.metaKey;
  if (link && !opensNewTab && link.pathname !== window.location.pathname) cancelUnlessConfirmed(event);
}

function handleNavigation(event: NavigateEvent): void {
  const isBackOrForward = event.navigationType === 'traverse';
  if (isBackOrForward && event.cancelable && !event.hashChange) cancelUnlessConfirmed(event);
}

/** Asks before the page is left. Next.js follows links and history without unloading, so each needs a listener. */
export function useLeaveConfirmation(hasUnsavedChanges: boolean): void {
  useEffect(() => {
    if (!hasUnsavedChanges) return undefined;

    const controller = new AbortController();
    const options = { capture: true, signal: controller.signal };
    window.addEventListener('beforeunload', (event) => event.preventDefault(), options);
    window.addEventListener('click', handleClick, options);
    // Older versions of Safari and Firefox have no Navigation API.
    if ('navigation' in window) window.navigation.addEventListener('navigate', handleNavigation, options);
    return () => controller.abort();
  }, [hasUnsavedChanges]);
}
