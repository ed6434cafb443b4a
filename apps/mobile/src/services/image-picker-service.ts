import type { PermissionStatus } from './permission-status';

export const MAX_PHOTO_EDGE_PX = 1600;
export const PHOTO_JPEG_QUALITY = 0.85;

export type PhotoSource = 'camera' | 'gallery';

/** A photo is the URI of a JPEG of at most `MAX_PHOTO_EDGE_PX`, which survives a restart until `deleteAllPhotos`. */
export interface ImagePickerService {
  getCameraPermission: () => Promise<PermissionStatus>;
  requestCameraPermission: () => Promise<PermissionStatus>;
  /** Resolves with `null` when the rider cancels. */
  pickPhoto: (source: PhotoSource) => Promise<string | null>;
  /** Returns the photo that was taken after Android ended the app's process, if any. */
  recoverPendingPhoto: () => Promise<string | null>;
  readPhotoBase64: (photoUri: string) => Promise<string>;
  deleteAllPhotos: () => Promise<void>;
}
