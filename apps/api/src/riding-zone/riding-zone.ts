import { ridingZoneSchema, toCoordinates, type Position, type RidingZone } from '@garbi/shared';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import generatedZone from './riding-zone.generated.json' with { type: 'json' };

/** Derived from the municipal boundaries of the Instituto Geográfico Nacional (CC BY 4.0). */
export const RIDING_ZONE: RidingZone = ridingZoneSchema.parse(generatedZone);

export function isInsideRidingZone(position: Position): boolean {
  return booleanPointInPolygon(toCoordinates(position), RIDING_ZONE);
}
