import type { ImagePickerService } from '@garbi/mobile/services/image-picker-service';
import { phoneStore, requestPermission } from './simulated-phone';

export const previewImagePicker: ImagePickerService = {
  getCameraPermission: async () => phoneStore.getState().cameraPermission,
  requestCameraPermission: () => requestPermission('cameraPermission'),
  pickPhoto: async () => null,
  recoverPendingPhoto: async () => null,
  readPhotoBase64: async () => '',
  deleteAllPhotos: async () => {},
};
