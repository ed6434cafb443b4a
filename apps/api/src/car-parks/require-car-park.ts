import type { Position } from '@garbi/shared';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../database/database';
import { carParks } from '../database/schema';
import { createValidationError } from '../http/api-error';

/** Throws `validation_failed` for the request field `carParkId` when that car park does not exist. */
export async function requireCarPark(transaction: Transaction, carParkId: string): Promise<Position> {
  const [position] = await transaction
    .select({ lat: carParks.lat, lon: carParks.lon })
    .from(carParks)
    .where(eq(carParks.id, carParkId));
  if (position) return position;
  throw createValidationError([{ field: 'carParkId', message: `Car park ${carParkId} does not exist` }]);
}
