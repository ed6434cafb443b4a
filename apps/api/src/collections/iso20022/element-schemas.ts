import { createTextSchema } from '@garbi/shared';
import { z } from 'zod';

/** An element whose children are all optional. The parser outputs an empty element as an empty string. */
export function createElementSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodType<z.infer<z.ZodObject<Shape>>> {
  return z.preprocess((element) => element || {}, z.object(shape)).prefault({});
}

/** The occurrences of a repeated element. `parseXml` has already run the element's own schema on each. */
export function createListSchema<Item>(): z.ZodType<Item[]> {
  return z.custom<Item[]>(Array.isArray);
}

/** Outputs a copy, because V8 keeps a whole chunk of the file in memory for as long as a substring of it lives. */
export const referenceSchema = createTextSchema(140)
  .toUpperCase()
  .overwrite((text) => Buffer.from(text).toString())
  .optional();

export const amountSchema = z
  .object({ '#text': z.string().regex(/^\d{0,18}\.?\d{1,5}$/), '@Ccy': z.string().regex(/^[A-Z]{3}$/) })
  .transform((element) => ({ value: element['#text'], currency: element['@Ccy'] }));
export type Amount = z.infer<typeof amountSchema>;

/** Outputs the code of a status reason or a return reason. */
export const reasonCodeSchema = createElementSchema({
  Rsn: z.object({ Cd: referenceSchema, Prtry: referenceSchema }).optional(),
}).transform(({ Rsn }) => Rsn?.Cd ?? Rsn?.Prtry);
