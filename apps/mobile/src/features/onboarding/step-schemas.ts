import {
  getServiceDate,
  isLicenceExpired,
  licenceCategorySchema,
  submitLicenceRequestSchema,
  type SubmitLicenceRequest,
} from '@garbi/shared';
import { z } from 'zod';
import type { Translate } from '../../i18n/translate';
import { parseMaskedDate } from '../../ui/masks/date-mask';
import type { OnboardingDraft } from './onboarding-draft';

/** Converts fields of the draft to the same fields of the request. */
type StepSchema<Field extends keyof OnboardingDraft & keyof SubmitLicenceRequest> = z.ZodType<
  Pick<SubmitLicenceRequest, Field>,
  Pick<OnboardingDraft, Field>
>;

function createDateSchema(t: Translate): z.ZodType<string, string> {
  return z
    .string()
    .transform(parseMaskedDate)
    .pipe(z.string(t('onboarding.errors.date')));
}

export function createDetailsSchema(t: Translate, now: Date): StepSchema<'fullName' | 'birthDate' | 'phone'> {
  return submitLicenceRequestSchema.pick({ fullName: true, phone: true }).extend({
    birthDate: createDateSchema(t).refine(
      (birthDate) => birthDate < getServiceDate(now),
      t('onboarding.errors.futureBirthDate'),
    ),
  });
}

export function createLicenceSchema(t: Translate, now: Date): StepSchema<'category' | 'expiry'> {
  return z.object({
    category: licenceCategorySchema,
    expiry: createDateSchema(t).refine(
      (expiry) => !isLicenceExpired(expiry, now),
      t('onboarding.errors.expiredLicence'),
    ),
  });
}
