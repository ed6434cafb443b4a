import { createTextSchema } from '@garbi/shared';
import { z } from 'zod';

/** An element whose children are all optional. The parser outputs an empty element as an empty string. */
export function createElementSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodType<z.infer<z.ZodObject<Shape>>> {
  return z.preprocess((element) => element || {}, z.object(shape)).prefault({});
}

export const referenceSchema = createTextSchema(140).toUpperCase().optional();

export const amountSchema = z
  .object({ '#text': z.string().regex(/^\d{0,18}\.?\d{1,5}$/), '@_Ccy': z.string().regex(/^[A-Z]{3}$/) })
  .transform((element) => ({ value: element['#text'], currency: element['@_Ccy'] }));
export type Amount = z.infer<typeof amountSchema>;

/** Outputs the code of a status reason or a return reason. */
export const reasonCodeSchema = createElementSchema({
  Rsn: z.object({ Cd: referenceSchema, Prtry: referenceSchema }).optional(),
}).transform(({ Rsn }) => Rsn?.Cd ?? Rsn?.Prtry);

/** What a bank file says about one payment or, without `endToEndId`, about a whole batch. */
export interface BankEntry {
  endToEndId?: string;
  batchMessageId?: string;
  /** The bank's own reference, by which staff can look up an unmatched entry. */
  bankReference?: string;
  /** `null` for an entry that decides nothing, such as a technical acceptance. */
  state: 'confirmed' | 'failed' | null;
  reasonCode?: string;
  /** The operator's bank refused the whole batch, so the failure says nothing about the rider's account. */
  isBatchRejection?: boolean;
  amount?: Amount;
}
