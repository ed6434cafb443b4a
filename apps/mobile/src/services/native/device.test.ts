import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { nativeDevice } from './device';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'ca-ES' }, { languageTag: 'es-ES' }],
}));

const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

it('lists the language tags in the order of preference', () => {
  expect(nativeDevice.getLanguageTags()).toEqual(['ca-ES', 'es-ES']);
});

it('opens walking directions in the maps app of the platform', async () => {
  await nativeDevice.openDirections({ lat: 41.394, lon: 2.1823 }, 'walking');

  expect(openUrl).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=41.394,2.1823&dirflg=w',
      android: 'https://www.google.com/maps/dir/?api=1&destination=41.394,2.1823&travelmode=walking',
    }),
  );
});

it('dials a phone number without its spaces', async () => {
  await nativeDevice.callPhoneNumber('+34 930 00 00 00');

  expect(openUrl).toHaveBeenLastCalledWith('tel:+34930000000');
});

it('does not reject when no call starts', async () => {
  openUrl.mockRejectedValueOnce(new Error('Unable to open URL: tel:112'));

  await expect(nativeDevice.callPhoneNumber('112')).resolves.toBeUndefined();
});

it('shares a file that contains the JSON', async () => {
  await nativeDevice.shareJsonFile('export.json', '{"trips":[]}');

  expect(await getSharedFile().text()).toBe('{"trips":[]}');
});

it('deletes the files that it shared', async () => {
  await nativeDevice.shareJsonFile('export.json', '{"trips":[]}');

  await nativeDevice.deleteSharedFiles();

  expect(getSharedFile().exists).toBe(false);
});
