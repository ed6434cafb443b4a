import { router } from 'expo-router';

/** Closes every screen above the tabs and shows the map. */
export function navigateToMap(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}

/** Goes back, or to the start when a link opened the current screen directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
