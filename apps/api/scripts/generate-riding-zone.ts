import { ridingZoneSchema } from '@garbi/shared';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { buffer } from '@turf/buffer';
import { simplify } from '@turf/simplify';
import { truncate } from '@turf/truncate';
import { readFile, writeFile } from 'node:fs/promises';
import { merge } from 'topojson-client';
import type { MultiPolygon, Polygon, Topology } from 'topojson-specification';

type MunicipalityTopology = Topology<{
  municipalities: { type: 'GeometryCollection'; geometries: (Polygon | MultiPolygon)[] };
}>;

/** INE codes. The four advertised areas alone are not connected by road. */
const MUNICIPALITY_CODES = Object.values({
  advertisedAreas: ['08019', '08187', '08205', '08169'],
  airportRoads: ['08101', '08200', '08301'],
  motorwayC58: ['08125', '08180', '08266', '08904', '08238'],
  ringRoads: ['08194', '08077', '08073', '08245'],
}).flat();

const CITY_CENTRE_COORDINATES = [2.17, 41.387];
/** The outlines in es-atlas are coarse enough to cut off border streets. */
const BUFFER_METERS = 1000;
const SIMPLIFY_TOLERANCE_DEGREES = 0.0005;
const COORDINATE_DECIMALS = 4;

const INPUT_URL = new URL(import.meta.resolve('es-atlas/es/municipalities.json'));
const OUTPUT_URL = new URL('../src/riding-zone/riding-zone.generated.json', import.meta.url);

const topology: MunicipalityTopology = JSON.parse(await readFile(INPUT_URL, 'utf8'));
const municipalities = MUNICIPALITY_CODES.map((code) => {
  const municipality = topology.objects.municipalities.geometries.find(({ id }) => id === code);
  if (!municipality) throw new Error(`es-atlas has no municipality with the code ${code}`);
  return municipality;
});

// The union also contains an exclave that no road inside the zone reaches.
const connectedArea = merge(topology, municipalities)
  .coordinates.map((coordinates) => ({ type: 'Polygon' as const, coordinates }))
  .find((area) => booleanPointInPolygon(CITY_CENTRE_COORDINATES, area));
if (!connectedArea) throw new Error('No municipality in MUNICIPALITY_CODES contains the city centre');

const bufferedZone = buffer(connectedArea, BUFFER_METERS, { units: 'meters' });
const polygon = ridingZoneSchema.parse(bufferedZone?.geometry);
const simplifiedPolygon = simplify(polygon, { tolerance: SIMPLIFY_TOLERANCE_DEGREES, highQuality: true });
const ridingZone = truncate(simplifiedPolygon, { precision: COORDINATE_DECIMALS });

await writeFile(OUTPUT_URL, `${JSON.stringify(ridingZone)}\n`);
