import type { Position } from '@garbi/shared';

export type TravelMode = 'walking' | 'driving';

/** The phone's settings and its other apps. */
export interface Device {
  /** The phone's clock, which may be wrong. Screens use `ServerClock`. */
  getTimeMs: () => number;
  /** BCP 47 tags, most preferred first. */
  getLanguageTags: () => string[];
  isScreenReaderEnabled: () => Promise<boolean>;
  /** Opens Garbí's page in the system settings. */
  openSettings: () => Promise<void>;
  openDirections: (destination: Position, travelMode: TravelMode) => Promise<void>;
  callPhoneNumber: (phoneNumber: string) => Promise<void>;
  shareJsonFile: (fileName: string, json: string) => Promise<void>;
  deleteSharedFiles: () => Promise<void>;
}
