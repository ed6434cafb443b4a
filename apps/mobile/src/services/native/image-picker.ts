import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { MAX_PHOTO_EDGE_PX, PHOTO_JPEG_QUALITY, type ImagePickerService } from '../image-picker-service';
import { toPermissionStatus } from './to-permission-status';

// Both are in the cache directory, which device backups exclude.
const PHOTO_DIRECTORY_NAME = 'licence-photos';
/** Where expo-image-picker leaves a full-size copy of each photo. It has no call that deletes them. */
const PICKER_DIRECTORY_NAME = 'ImagePicker';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images' };

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

/** Also converts HEIC, which the API cannot decode. */
async function convertToJpeg(sourceUri: string): Promise<File> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The picker reports a size of 0 for some providers, so the size comes from the decoded, upright image.
  const sourceImage = await context.renderAsync();
  const { width, height } = sourceImage;
  if (Math.max(width, height) > MAX_PHOTO_EDGE_PX) {
    context.resize(width >= height ? { width: MAX_PHOTO_EDGE_PX } : { height: MAX_PHOTO_EDGE_PX });
  }

  const resizedImage = await context.renderAsync();
  const { uri } = await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY });
  for (const nativeObject of [context, sourceImage, resizedImage]) nativeObject.release();
  return new File(uri);
}

async function storePickedPhoto(result: ImagePicker.ImagePickerResult): Promise<string | null> {
  const asset = result.assets?.[0];
  if (!asset) return null;

  try {
    const photo = await convertToJpeg(asset.uri);
    const photoDirectory = new Directory(Paths.cache, PHOTO_DIRECTORY_NAME);
    photoDirectory.create({ idempotent: true });
    await photo.move(photoDirectory);
    return photo.uri;
  } finally {
    deleteCacheDirectory(PICKER_DIRECTORY_NAME);
  }
}

export const nativeImagePicker: ImagePickerService = {
  getCameraPermission: async () => toPermissionStatus(await ImagePicker.getCameraPermissionsAsync()),
  requestCameraPermission: async () => toPermissionStatus(await ImagePicker.requestCameraPermissionsAsync()),
  readPhotoBase64: async (photoUri) => new File(photoUri).base64(),

  async pickPhoto(source) {
    // The system's gallery picker needs no permission.
    const launchPicker =
      source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    return storePickedPhoto(await launchPicker(PICKER_OPTIONS));
  },

  async recoverPendingPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? storePickedPhoto(result) : null;
  },

  async deleteAllPhotos() {
    deleteCacheDirectory(PHOTO_DIRECTORY_NAME);
    deleteCacheDirectory(PICKER_DIRECTORY_NAME);
  },
};
