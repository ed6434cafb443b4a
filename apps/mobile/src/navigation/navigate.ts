import { router } from 'expo-router';

function dismissToTabs(): void {
  if (router.canDismiss()) router.dismissAll();
}

export function navigateToMap(): void {
  dismissToTabs();
  router.navigate('/');
}

/** Shows the map with the detail of `carParkId`. */
export function navigateToCarPark(carParkId: string): void {
  dismissToTabs();
  router.navigate({ pathname: '/', params: { carParkId } });
}

/** Opens `route` directly above the tabs, so that back never returns to a finished stage of the rental. */
export function navigateToStage(route: string): void {
  dismissToTabs();
  router.push(route);
}

/** Goes back, or to the start when a link opened the current screen directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
