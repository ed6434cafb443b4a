import { positionSchema, type Position } from '@garbi/shared';
import { z } from 'zod';

/** Sant Pere, about 560 m from the Estació del Nord car park. */
export const DEFAULT_PHONE_POSITION: Position = { lat: 41.3905, lon: 2.1775 };

const PERMISSION_STATUSES = ['undetermined', 'granted', 'denied', 'blocked'] as const;

/** What the development console sets on the simulated phone. A prompt grants an `undetermined` permission. */
export const phoneSettingsSchema = z.object({
  /** With `null`, the position follows the latest reservation or trip. */
  manualPosition: positionSchema.nullable(),
  hasPositionFix: z.boolean(),
  isOnline: z.boolean(),
  areTilesAvailable: z.boolean(),
  locationPermission: z.enum([...PERMISSION_STATUSES, 'approximate', 'services_off']),
  notificationPermission: z.enum(PERMISSION_STATUSES),
  cameraPermission: z.enum(PERMISSION_STATUSES),
});
export type PhoneSettings = z.infer<typeof phoneSettingsSchema>;

export const DEFAULT_PHONE_SETTINGS: PhoneSettings = {
  manualPosition: null,
  hasPositionFix: true,
  isOnline: true,
  areTilesAvailable: true,
  locationPermission: 'granted',
  notificationPermission: 'granted',
  cameraPermission: 'granted',
};

export const phoneStateSchema = phoneSettingsSchema.extend({ position: positionSchema });
export type PhoneState = z.infer<typeof phoneStateSchema>;
