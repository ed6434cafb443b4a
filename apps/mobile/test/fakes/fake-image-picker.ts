import type { ImagePickerService } from '../../src/services/image-picker-service';
import type { PermissionStatus } from '../../src/services/permission-status';

export class FakeImagePicker implements ImagePickerService {
  permission: PermissionStatus = 'granted';
  getCameraPermission = async () => this.permission;
  requestCameraPermission = async () => this.permission;
  pickPhoto = async () => null;
  recoverPendingPhoto = async () => null;
  readPhotoBase64 = async () => '';
  deleteAllPhotos = async () => {};
}
