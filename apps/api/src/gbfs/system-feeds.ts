import {
  ALWAYS_OPEN,
  getTripRates,
  INSURANCES,
  LANGUAGES,
  MAX_RANGE_KM,
  RESERVATION_MINUTES,
  SERVICE_TIME_ZONE,
  type Insurance,
  type Language,
  type Prices,
} from '@garbi/shared';
import type { SettingsRow } from '../database/schema';
import { RIDING_ZONE } from '../riding-zone/riding-zone';
import { localizeText } from './localized-text';

export const VEHICLE_TYPE_ID = 'motorbike';

const DEFAULT_PLAN_ID: Insurance = 'third_party';

const PLAN_NAMES: Record<Insurance, Record<Language, string>> = {
  third_party: { es: 'Seguro a terceros', ca: 'Assegurança a tercers', en: 'Third-party cover' },
  full: { es: 'Seguro a todo riesgo', ca: 'Assegurança a tot risc', en: 'Full cover' },
};

const PLAN_DESCRIPTION = {
  es: 'Se paga cada minuto iniciado. Incluye el IVA, el seguro, la electricidad y dos cascos.',
  ca: 'Es paga cada minut iniciat. Inclou l’IVA, l’assegurança, l’electricitat i dos cascos.',
  en: 'Charged for each minute started. Includes VAT, insurance, electricity and two helmets.',
};

/** GBFS requires a contact address, which is `senderAddress` until the operator sets one. */
export function buildSystemInformation(settings: SettingsRow, senderAddress: string): object {
  return {
    system_id: 'garbi_barcelona',
    languages: LANGUAGES,
    name: localizeText('Garbí'),
    operator: settings.operatorLegalName ? localizeText(settings.operatorLegalName) : undefined,
    opening_hours: ALWAYS_OPEN,
    timezone: SERVICE_TIME_ZONE,
    phone_number: settings.supportPhone || undefined,
    email: settings.operatorEmail || undefined,
    feed_contact_email: settings.operatorEmail || senderAddress,
  };
}

export function buildVehicleTypes(): object {
  const motorbike = {
    vehicle_type_id: VEHICLE_TYPE_ID,
    name: localizeText({
      es: 'Moto eléctrica 125',
      ca: 'Moto elèctrica 125',
      en: '125cc electric motorbike',
    }),
    form_factor: 'moped',
    propulsion_type: 'electric',
    rider_capacity: 2,
    wheel_count: 2,
    max_range_meters: MAX_RANGE_KM * 1000,
    default_reserve_time: RESERVATION_MINUTES,
    return_constraint: 'any_station',
    default_pricing_plan_id: DEFAULT_PLAN_ID,
    pricing_plan_ids: INSURANCES,
  };
  return { vehicle_types: [motorbike] };
}

export function buildPricingPlans(prices: Prices): object {
  const plans = INSURANCES.map((insurance) => {
    const { perMinuteCents, insuranceCentsPerMinute } = getTripRates(prices, insurance);
    return {
      plan_id: insurance,
      name: localizeText(PLAN_NAMES[insurance]),
      description: localizeText(PLAN_DESCRIPTION),
      currency: 'EUR',
      price: 0,
      // In GBFS, `false` means that the price already includes tax.
      is_taxable: false,
      per_min_pricing: [{ start: 0, interval: 1, rate: (perMinuteCents + insuranceCentsPerMinute) / 100 }],
    };
  });
  return { plans };
}

export function buildGeofencingZones(): object {
  const ridingZone = {
    type: 'Feature',
    geometry: { type: 'MultiPolygon', coordinates: [RIDING_ZONE.coordinates] },
    properties: {
      name: localizeText({ es: 'Zona de circulación', ca: 'Zona de circulació', en: 'Riding zone' }),
      rules: [
        {
          ride_start_allowed: true,
          ride_end_allowed: true,
          ride_through_allowed: true,
          station_parking: true,
        },
      ],
    },
  };
  return {
    geofencing_zones: { type: 'FeatureCollection', features: [ridingZone] },
    global_rules: [{ ride_start_allowed: false, ride_end_allowed: false, ride_through_allowed: false }],
  };
}
