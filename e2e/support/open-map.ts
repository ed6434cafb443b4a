import type { RemoteRider } from '@garbi/dev-server/testing/remote-rider';
import type { AppPage } from './app-page';

export async function openCarPark(app: AppPage, rider: RemoteRider, carParkName = 'Estació del Nord') {
  const { id } = await rider.getCarPark(carParkName);
  await app.openPath(`/?carParkId=${id}`, rider);
}

/** Launches the app, which resumes at `resumedPath`, and goes back to the map. */
export async function openMapBelow(app: AppPage, resumedPath: string, rider: RemoteRider) {
  await app.openPath('/', rider);
  await app.page.waitForURL(resumedPath);
  await app.page.goBack();
}
