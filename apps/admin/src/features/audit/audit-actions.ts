import type { AuditAction } from '@garbi/shared/admin/audit-actions';

interface ActionDescription {
  label: string;
  /** The detail page of the entry's target, and the link's text for a target without a name. */
  target?: { path: string; linkLabel: string };
}

const RIDER = { path: '/riders', linkLabel: 'Deleted account' };
const MESSAGE = { path: '/support', linkLabel: 'Message' };
const TRIP = { path: '/trips', linkLabel: 'Trip' };
const VEHICLE = { path: '/vehicles', linkLabel: 'Motorbike' };
const BATCH = { path: '/collections/batches', linkLabel: 'Batch' };
const BANK_FILE = { path: '/collections/bank-files', linkLabel: 'Bank file' };

export const AUDIT_ACTION_DESCRIPTIONS: Record<AuditAction, ActionDescription> = {
  staff_member_created: { label: 'Added a staff member' },
  staff_member_updated: { label: 'Edited a staff member' },
  licence_photo_viewed: { label: 'Viewed a licence photo', target: RIDER },
  licence_approved: { label: 'Approved a licence', target: RIDER },
  licence_rejected: { label: 'Rejected a licence', target: RIDER },
  message_replied: { label: 'Replied to a message', target: MESSAGE },
  trip_ended: { label: 'Ended a trip', target: TRIP },
  dispute_upheld: { label: 'Upheld a disputed charge', target: TRIP },
  dispute_corrected: { label: 'Corrected a disputed charge', target: TRIP },
  refund_account_viewed: { label: 'Viewed a refund’s bank account', target: TRIP },
  refund_paid: { label: 'Marked a refund as paid', target: TRIP },
  plate_looked_up: { label: 'Looked up a plate’s rider', target: VEHICLE },
  car_park_created: { label: 'Added a car park' },
  car_park_updated: { label: 'Edited a car park' },
  vehicle_created: { label: 'Added a motorbike', target: VEHICLE },
  vehicle_updated: { label: 'Edited a motorbike', target: VEHICLE },
  maintenance_started: { label: 'Started maintenance', target: VEHICLE },
  maintenance_ended: { label: 'Ended maintenance', target: VEHICLE },
  vehicle_lock_requested: { label: 'Sent a lock command', target: VEHICLE },
  vehicle_unlock_requested: { label: 'Sent an unlock command', target: VEHICLE },
  settings_updated: { label: 'Changed the settings' },
  car_parks_imported: { label: 'Imported car parks' },
  vehicles_imported: { label: 'Imported motorbikes' },
  places_imported: { label: 'Imported places' },
  places_deleted: { label: 'Removed the imported places' },
  trips_exported: { label: 'Exported trips' },
  payments_exported: { label: 'Exported payments' },
  batch_created: { label: 'Created a collection batch', target: BATCH },
  batch_downloaded: { label: 'Downloaded a collection batch', target: BATCH },
  batch_sent: { label: 'Marked a batch as sent', target: BATCH },
  bank_file_imported: { label: 'Imported a bank file', target: BANK_FILE },
};
