import { MINIMUM_AGE, type ServiceConfig } from '@garbi/shared';
import type { SettingsRow } from '../database/schema';
import { RIDING_ZONE } from '../riding-zone/riding-zone';
import { TERMS_VERSION } from '../terms/terms-version';

export function toServiceConfig(settings: SettingsRow): ServiceConfig {
  return {
    perMinuteCents: settings.perMinuteCents,
    fullInsuranceCentsPerMinute: settings.fullInsuranceCentsPerMinute,
    fullInsuranceExcessCents: settings.fullInsuranceExcessCents,
    insurerName: settings.insurerName,
    insurancePolicyNumber: settings.insurancePolicyNumber,
    supportPhone: settings.supportPhone,
    minimumAge: MINIMUM_AGE,
    acceptedLicenceCategories: settings.acceptedLicenceCategories,
    termsVersion: TERMS_VERSION,
    ridingZone: RIDING_ZONE,
  };
}
