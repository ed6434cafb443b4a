import { z } from 'zod';
import { languageSchema } from '../language';

export const termsQuerySchema = z.object({ language: languageSchema.default('es') });
export type TermsQuery = z.infer<typeof termsQuerySchema>;

const legalDocumentSchema = z.object({
  title: z.string(),
  sections: z.array(z.object({ heading: z.string(), paragraphs: z.array(z.string()) })),
});
export type LegalDocument = z.infer<typeof legalDocumentSchema>;

export const termsSchema = z.object({
  version: z.string(),
  language: languageSchema,
  termsOfUse: legalDocumentSchema,
  privacyNotice: legalDocumentSchema,
});
export type Terms = z.infer<typeof termsSchema>;
