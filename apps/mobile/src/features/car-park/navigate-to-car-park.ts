import { router } from 'expo-router';

/** Closes every screen above the tabs and shows the map with the detail of `carParkId`. */
export function navigateToCarPark(carParkId: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate({ pathname: '/', params: { carParkId } });
}
