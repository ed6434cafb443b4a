import { z } from 'zod';
import { createTextSchema, idSchema } from '../contracts/fields';
import { instantInputSchema } from './time';

export const PAGE_SIZE = 25;

export interface Page<Item> {
  items: Item[];
  /** The `cursor` of the next page; `null` on the last one. */
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export function formatTimeCursor(instant: string, id: string): string {
  return `${instant}_${id}`;
}

const timeCursorSchema = z
  .string()
  .transform((cursor) => cursor.split('_'))
  .pipe(z.tuple([instantInputSchema, idSchema]));
export type TimeCursor = z.infer<typeof timeCursorSchema>;

/** The query of a list that is ordered by an instant, then by ID. */
export const pageQuerySchema = z.object({ cursor: timeCursorSchema.optional() });
export type PageQuery = z.infer<typeof pageQuerySchema>;

/** The query of a list that is ordered by a unique text column, whose last value is the cursor. */
export const textPageQuerySchema = z.object({ cursor: createTextSchema(254).optional() });
export type TextPageQuery = z.infer<typeof textPageQuerySchema>;

export const MAX_SEARCH_LENGTH = 100;
export const searchTextSchema = createTextSchema(MAX_SEARCH_LENGTH).default('');
