import { router } from 'expo-router';

/** Opens `route` directly above the tabs, so that back never returns to a finished stage of the rental. */
export function navigateToStage(route: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.push(route);
}
