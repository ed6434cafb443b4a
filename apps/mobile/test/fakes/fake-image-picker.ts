import type { ImagePickerService, PhotoSource } from '../../src/services/image-picker-service';
import type { PermissionStatus } from '../../src/services/permission-status';

export class FakeImagePicker implements ImagePickerService {
  permission: PermissionStatus = 'granted';
  /** The rider's answer to the system prompt. */
  promptResult: PermissionStatus = 'granted';
  /** The content of the next photo. With `null`, the rider cancels. */
  nextPhotoBase64: string | null = null;
  /** A photo that the camera took after Android ended the app's process. */
  pendingPhotoBase64: string | null = null;
  photosByUri = new Map<string, string>();
  openedSources: PhotoSource[] = [];
  private photoCount = 0;

  getCameraPermission = async () => this.permission;
  requestCameraPermission = async () => (this.permission = this.promptResult);

  async pickPhoto(source: PhotoSource) {
    this.openedSources.push(source);
    return this.storePhoto(this.nextPhotoBase64);
  }

  async recoverPendingPhoto() {
    const photoUri = this.storePhoto(this.pendingPhotoBase64);
    this.pendingPhotoBase64 = null;
    return photoUri;
  }

  async readPhotoBase64(photoUri: string) {
    const base64 = this.photosByUri.get(photoUri);
    if (!base64) throw new Error(`File ${photoUri} does not exist`);
    return base64;
  }

  async deleteAllPhotos() {
    this.photosByUri.clear();
  }

  private storePhoto(base64: string | null) {
    if (!base64) return null;
    this.photoCount += 1;
    const photoUri = `file:///photos/${this.photoCount}.jpg`;
    this.photosByUri.set(photoUri, base64);
    return photoUri;
  }
}
