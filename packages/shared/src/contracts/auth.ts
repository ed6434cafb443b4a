import { z } from 'zod';
import { languageSchema } from '../language';
import { emailSchema, idSchema } from './fields';
import { userSchema } from './users';

export const signInLinkRequestSchema = z.object({ email: emailSchema, language: languageSchema });
export type SignInLinkRequest = z.infer<typeof signInLinkRequestSchema>;

export const verifyLinkRequestSchema = z.object({
  token: z.string().min(1).max(256),
  /** Repeating a request with the same `attemptId` succeeds, so a lost response does not consume the link. */
  attemptId: idSchema.nullish(),
});
export type VerifyLinkRequest = z.infer<typeof verifyLinkRequestSchema>;

export const sessionSchema = z.object({ sessionToken: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;
