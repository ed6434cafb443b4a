import { formatDate, licenceCategorySchema } from '@garbi/shared';
import { z } from 'zod';
import type { Account } from '../../api/me';
import type { RiderValueDefinition } from '../../runtime/use-rider-value';

export const ONBOARDING_STEPS = ['details', 'licence', 'front', 'back', 'review'] as const;
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

/** The text fields are as the rider typed them, and may be incomplete. */
const onboardingDraftSchema = z.object({
  step: z.enum(ONBOARDING_STEPS),
  fullName: z.string(),
  birthDate: z.string(),
  phone: z.string(),
  category: licenceCategorySchema.nullable(),
  expiry: z.string(),
  photoUris: z.object({ front: z.string().nullable(), back: z.string().nullable() }),
});
export type OnboardingDraft = z.infer<typeof onboardingDraftSchema>;

export const ONBOARDING_DRAFT: RiderValueDefinition<OnboardingDraft | null> = {
  key: 'onboardingDraft',
  schema: onboardingDraftSchema.nullable(),
  defaultValue: null,
};

function formatFieldDate(date: string | null | undefined): string {
  return date ? formatDate(date, 'numeric', 'en') : '';
}

/** Returns a new draft, with the details of the previous submission if `account` has one. */
export function createDraft(account: Account | undefined): OnboardingDraft {
  return {
    step: 'details',
    fullName: account?.user.fullName ?? '',
    birthDate: formatFieldDate(account?.user.birthDate),
    phone: account?.user.phone ?? '',
    category: account?.licence?.category ?? null,
    expiry: formatFieldDate(account?.licence?.expiry),
    photoUris: { front: null, back: null },
  };
}
