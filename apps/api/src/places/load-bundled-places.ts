import { placeSchema } from '@garbi/shared';
import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { resolveResourcePath } from '../resource-path';
import localities from './localities.generated.json' with { type: 'json' };
import type { SearchablePlace } from './place-entry';

const localitySchema = placeSchema.extend({ aliases: z.array(z.string()) });

const placeRecordSchema = placeSchema.extend({
  lat: z.coerce.number(),
  lon: z.coerce.number(),
  aliases: z.string().transform((text) => text.split('|').filter(Boolean)),
});

export async function loadBundledPlaces(): Promise<SearchablePlace[]> {
  const records = parse(await readFile(resolveResourcePath('data/places.csv')), { columns: true });
  return [...z.array(placeRecordSchema).parse(records), ...z.array(localitySchema).parse(localities)];
}
