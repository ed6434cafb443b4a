import { TERMS_VERSION } from '../../src/terms/terms-version';
import { BRITISH_ACCOUNT } from '../support/payments';
import type { Field, Route } from './routes';
import type { SampleRecords } from './sample-records';

type FieldValues = Record<string, unknown>;

function getDefaultValues({ trip, photoBase64, ...records }: SampleRecords): FieldValues {
  return {
    ...BRITISH_ACCOUNT,
    acceptedLicenceCategories: ['A2'],
    accessNotes: 'Level 2.',
    address: 'Carrer de Sants, 79',
    attemptId: trip.id,
    backPhotoBase64: photoBase64,
    birthDate: '1991-04-23',
    body: 'The charger does not work.',
    carParkId: trip.startCarParkId,
    chargerCount: 8,
    correctedEndAt: records.disputedTrip.startAt,
    cursor: `${trip.createdAt}_${trip.id}`,
    email: 'laia@example.com',
    endAt: records.activeTrip.startAt,
    expiry: '2031-03-15',
    fileName: 'report.xml',
    frontPhotoBase64: photoBase64,
    fullInsuranceCentsPerMinute: 10,
    fullInsuranceExcessCents: 15_000,
    fullName: 'Laia Serra',
    geofenceRadiusMeters: 150,
    insurancePolicyNumber: 'P-1234',
    insurerName: 'Assegurances Llevant',
    isActive: true,
    issueDate: '2015-06-01',
    language: 'ca',
    lat: 41.3948,
    licenceNumber: '99999999R',
    localTime: '2027-01-08T10:05',
    lon: 2.1755,
    name: 'Plaça de Sants',
    openingHours: '06:00-01:00',
    operatorAddress: 'Carrer de Pujades, 1',
    operatorEmail: 'hola@garbi.example',
    operatorLegalName: 'Garbí Mobilitat, S.L.',
    operatorTaxId: 'B12345674',
    perMinuteCents: 45,
    phone: '+34612345678',
    plate: '4821 MKL',
    position: { lat: 41.394, lon: 2.1823 },
    q: 'laia 61',
    reply: 'We have repaired it.',
    reservationId: trip.reservationId,
    riderId: trip.userId,
    supportPhone: '+34931234567',
    termsVersion: TERMS_VERSION,
    tripId: trip.id,
    vehicleId: trip.vehicleId,
  };
}

/** A later prefix takes precedence over an earlier one. */
function getValuesByUrlPrefix({ trip, ...records }: SampleRecords): Record<string, FieldValues> {
  return {
    '/admin/audit-entries': { cursor: '5' },
    '/admin/auth': { token: records.staffLinkToken },
    '/admin/car-parks': { id: trip.startCarParkId },
    '/admin/collections/bank-files/': { id: records.bankFileId, cursor: '1' },
    '/admin/collections/batches/': { id: records.batch.id, cursor: trip.id },
    '/admin/exports': { from: '2027-01-01', to: '2027-01-31' },
    '/admin/licences': { id: records.pendingLicenceId },
    '/admin/plate-lookups': { plate: trip.vehicle.plate },
    '/admin/refunds': { id: records.refundId },
    '/admin/riders': { id: trip.userId },
    '/admin/staff': { id: records.staffMember.id },
    '/admin/support-messages': { id: records.messageId },
    '/admin/trips': { id: records.disputedTrip.id },
    '/admin/trips/:id/end': { id: records.activeTrip.id },
    '/admin/vehicles': { id: records.withdrawnVehicle.id },
    '/auth': { token: records.riderLinkToken },
    '/car-parks': { id: trip.startCarParkId },
    '/gbfs': { feedName: 'station_status' },
    '/licences': { id: records.ownLicenceId },
    '/mandate': { token: records.mandateToken },
    '/reservations': { id: trip.reservationId },
    '/route': { from: '41.39,2.17', to: '41.394,2.1823' },
    '/trips': { id: trip.id, cursor: trip.id },
  };
}

export function getValidValue(records: SampleRecords, { url }: Route, { name, enumValues }: Field) {
  const routeValues = Object.entries(getValuesByUrlPrefix(records)).findLast(([prefix]) =>
    url.startsWith(prefix),
  );
  const value = routeValues?.[1][name] ?? enumValues?.[0] ?? getDefaultValues(records)[name];
  if (value === undefined)
    throw new Error(`Field "${name}" of ${url} has no valid value; add one to this module`);
  return value;
}
