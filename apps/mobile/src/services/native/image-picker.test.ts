import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { nativeImagePicker } from './image-picker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const picker = jest.mocked(ImagePicker);

/** expo-file-system's own mock keeps files in memory. */
function writeCacheFile(path: string, content: string) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

function listCacheFiles(directory = Paths.cache): string[] {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listCacheFiles(entry) : entry.uri));
}

function mockPickedPhoto(size = { width: 4032, height: 3024 }) {
  const { uri } = writeCacheFile('ImagePicker/original.heic', 'original');
  const result = { canceled: false as const, assets: [{ uri, ...size }] };
  picker.launchCameraAsync.mockResolvedValue(result);

  const saveAsync = jest.fn(async () => writeCacheFile('ImageManipulator/converted.jpg', 'converted'));
  const image = { ...size, saveAsync, release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: jest.fn().mockResolvedValue(image), release: jest.fn() };
  jest.mocked(ImageManipulator).manipulate.mockReturnValue(context);
  return { result, context, saveAsync };
}

beforeEach(() => {
  jest.resetAllMocks();
  for (const entry of Paths.cache.list()) entry.delete();
});

it.each([
  [{ width: 4032, height: 3024 }, [[{ width: 1600 }]]],
  [{ width: 3024, height: 4032 }, [[{ height: 1600 }]]],
  [{ width: 1200, height: 800 }, []],
])('limits the longer edge of %j to 1,600 px without enlarging', async (size, expectedCalls) => {
  const { context } = mockPickedPhoto(size);

  await nativeImagePicker.pickPhoto('camera');

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

it('returns the JPEG conversion of a HEIC photo', async () => {
  const { saveAsync } = mockPickedPhoto();

  const photoUri = await nativeImagePicker.pickPhoto('camera');

  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(await nativeImagePicker.readPhotoBase64(photoUri!)).toBe(btoa('converted'));
});

it('keeps no copy besides the returned photo', async () => {
  mockPickedPhoto();

  const photoUri = await nativeImagePicker.pickPhoto('camera');

  expect(listCacheFiles()).toEqual([photoUri]);
});

it('deletes the original when it cannot be decoded', async () => {
  const { context } = mockPickedPhoto();
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  await expect(nativeImagePicker.pickPhoto('camera')).rejects.toThrow('Could not load the image');

  expect(listCacheFiles()).toEqual([]);
});

it('deletes all photos, including an original that an interrupted process left', async () => {
  mockPickedPhoto();
  await nativeImagePicker.pickPhoto('camera');
  writeCacheFile('ImagePicker/interrupted.jpg', 'original');

  await nativeImagePicker.deleteAllPhotos();

  expect(listCacheFiles()).toEqual([]);
});

it('returns null when the rider closes the gallery', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeImagePicker.pickPhoto('gallery')).toBeNull();
});

it('converts a pending photo like a picked one', async () => {
  picker.getPendingResultAsync.mockResolvedValue(mockPickedPhoto().result);

  const photoUri = await nativeImagePicker.recoverPendingPhoto();

  expect(await nativeImagePicker.readPhotoBase64(photoUri!)).toBe(btoa('converted'));
});

it.each([null, { code: 'ERR_PICK', message: 'Failed to pick' }])(
  'recovers no photo from the pending result %j',
  async (result) => {
    picker.getPendingResultAsync.mockResolvedValue(result);

    expect(await nativeImagePicker.recoverPendingPhoto()).toBeNull();
  },
);

it('reports a refusal that cannot be asked again as blocked', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: false,
  });

  expect(await nativeImagePicker.requestCameraPermission()).toBe('blocked');
});
