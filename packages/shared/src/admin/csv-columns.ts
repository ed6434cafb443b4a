import { DEFAULT_GEOFENCE_RADIUS_METERS } from '../rules/limits';
import type { ImportKind } from './csv-imports';

export interface ImportColumn {
  /** The property that the column sets. */
  field: string;
  header: string;
  /** The title in a preview. */
  label: string;
  /** Accepted besides `header` and `label`. Case, accents, punctuation and words such as "de" are ignored. */
  aliases: string[];
  isOptional?: boolean;
  /** The template's value. A number makes the column numeric. */
  example: string | number;
}

const NAME_COLUMN = { field: 'name', header: 'name', label: 'Name', aliases: ['nombre', 'nom'] };
const LAT_COLUMN = { field: 'lat', header: 'lat', label: 'Latitude', aliases: ['latitud'] };
const LON_COLUMN = { field: 'lon', header: 'lon', label: 'Longitude', aliases: ['longitud', 'lng', 'long'] };

export const IMPORT_COLUMNS: Record<ImportKind, ImportColumn[]> = {
  'car-parks': [
    { ...NAME_COLUMN, example: 'Plaça de Tetuan' },
    {
      field: 'address',
      header: 'address',
      label: 'Address',
      aliases: ['dirección', 'adreça'],
      example: 'Plaça de Tetuan, 1',
    },
    { ...LAT_COLUMN, example: 41.3948 },
    { ...LON_COLUMN, example: 2.1755 },
    {
      field: 'openingHours',
      header: 'opening_hours',
      label: 'Hours',
      aliases: ['horario', 'horari'],
      example: '06:00-01:00',
    },
    {
      field: 'chargerCount',
      header: 'charger_count',
      label: 'Chargers',
      aliases: ['cargadores', 'carregadors'],
      example: 8,
    },
    {
      field: 'accessNotes',
      header: 'access_notes',
      label: 'Access notes',
      aliases: ['notas de acceso', "notes d'accés"],
      isOptional: true,
      example: 'Level 2, beside the lift.',
    },
    {
      field: 'geofenceRadiusMeters',
      header: 'geofence_radius_meters',
      label: 'Radius',
      aliases: ['radio', 'radi'],
      isOptional: true,
      example: DEFAULT_GEOFENCE_RADIUS_METERS,
    },
  ],
  vehicles: [
    {
      field: 'plate',
      header: 'plate',
      label: 'Plate',
      aliases: ['licence plate', 'matrícula'],
      example: '1234 MBC',
    },
    {
      field: 'carPark',
      header: 'car_park',
      label: 'Car park',
      aliases: ['parking', 'aparcamiento', 'aparcament'],
      example: 'Plaça de Tetuan',
    },
  ],
  places: [
    { ...NAME_COLUMN, example: 'Mercat de la Concepció' },
    { ...LAT_COLUMN, example: 41.3957 },
    { ...LON_COLUMN, example: 2.1689 },
    {
      field: 'category',
      header: 'category',
      label: 'Category',
      aliases: ['categoría', 'tipo', 'tipus'],
      isOptional: true,
      example: 'landmark',
    },
    {
      field: 'area',
      header: 'municipality',
      label: 'Municipality',
      aliases: ['town', 'municipio', 'municipi', 'población'],
      isOptional: true,
      example: 'Barcelona',
    },
  ],
};
