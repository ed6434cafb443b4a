import type { CarPark, CarParkDetail, Insurance, Reservation, Trip, User } from '@garbi/shared';
import type { Duration } from 'date-fns';

interface ServerControls {
  sendRequest: <T>(
    method: string,
    url: string,
    data?: object,
    headers?: Record<string, string>,
  ) => Promise<T>;
  advanceClock: (duration: Duration) => Promise<unknown>;
  updateVehicle: (vehicleId: string, changes: object) => Promise<unknown>;
}

/** Arranges a rider's state through the API, for tests that then look at the app or the back office. */
export class RemoteRider {
  constructor(
    private readonly server: ServerControls,
    readonly sessionToken: string,
    readonly user: User,
  ) {}

  sendRequest<T>(method: string, url: string, data?: object): Promise<T> {
    return this.server.sendRequest(method, url, data, { Authorization: `Bearer ${this.sessionToken}` });
  }

  async getCarPark(carParkName: string): Promise<CarParkDetail> {
    const carParks = await this.sendRequest<CarPark[]>('GET', '/car-parks');
    const carPark = carParks.find(({ name }) => name === carParkName);
    if (!carPark) throw new Error(`No car park has the name "${carParkName}"`);
    return this.sendRequest('GET', `/car-parks/${carPark.id}`);
  }

  /** Reserves the vehicle with the highest battery, which is 4821 MKL at the default car park. */
  async reserveVehicle(carParkName = 'Estació del Nord'): Promise<Reservation> {
    const { vehicles } = await this.getCarPark(carParkName);
    return this.sendRequest('POST', '/reservations', { vehicleId: vehicles[0]?.id });
  }

  /** Returns an `active` trip whose vehicle is unplugged at its car park, in the simulator's manual mode. */
  async startTrip(insurance: Insurance = 'third_party', carParkName?: string): Promise<Trip> {
    const { id: reservationId, carPark: position } = await this.reserveVehicle(carParkName);
    const { id, vehicleId } = await this.sendRequest<Trip>('POST', '/trips', {
      reservationId,
      insurance,
      position,
    });
    await this.sendRequest('POST', `/trips/${id}/unlock`);
    await this.server.updateVehicle(vehicleId, { isPluggedIn: false });
    return this.sendRequest('GET', `/trips/${id}`);
  }

  /** Rides for `minutes`, which advances the server's clock, then plugs in at `carParkName` and finishes. */
  async finishTrip(trip: Trip, minutes = 12, carParkName = 'Sagrada Família'): Promise<Trip> {
    const { lat, lon } = await this.getCarPark(carParkName);
    await this.server.advanceClock({ minutes });
    await this.server.updateVehicle(trip.vehicleId, { lat, lon, isPluggedIn: true });
    return this.sendRequest('POST', `/trips/${trip.id}/finish`);
  }
}
