import {
  MAX_PHOTO_EDGE_PX,
  PHOTO_JPEG_QUALITY,
  type ImagePickerService,
} from '@garbi/mobile/services/image-picker-service';
import type { LicenceSide } from '@garbi/shared';
import axios from 'axios';
import { API_URL } from './api-url';
import { phoneStore, requestPermission } from './simulated-phone';

/** A photo is a data URL, so it is stored and deleted together with the draft. */
const JPEG_URL_PREFIX = 'data:image/jpeg;base64,';

let nextSampleSide: LicenceSide = 'front';

/** Returns the front and the back of the sample licence in turn. */
async function takeSamplePhoto(): Promise<string> {
  const { data } = await axios.get<{ base64: string }>(`${API_URL}/dev/riders/sample-photo`, {
    params: { side: nextSampleSide },
  });
  nextSampleSide = nextSampleSide === 'front' ? 'back' : 'front';
  return JPEG_URL_PREFIX + data.base64;
}

function selectFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

async function pickGalleryPhoto(): Promise<string | null> {
  const file = await selectFile();
  if (!file) return null;

  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_EDGE_PX / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(bitmap.width * scale);
  canvas.height = Math.round(bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', PHOTO_JPEG_QUALITY);
}

export const previewImagePicker: ImagePickerService = {
  getCameraPermission: async () => phoneStore.getState().cameraPermission,
  requestCameraPermission: () => requestPermission('cameraPermission'),
  pickPhoto: (source) => (source === 'camera' ? takeSamplePhoto() : pickGalleryPhoto()),
  recoverPendingPhoto: async () => null,
  readPhotoBase64: async (photoUri) => photoUri.slice(JPEG_URL_PREFIX.length),

  async deleteAllPhotos() {
    nextSampleSide = 'front';
  },
};
