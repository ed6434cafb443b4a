import type { Position } from '@garbi/shared';
import { Directory, File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { shareAsync } from 'expo-sharing';
import { AccessibilityInfo, Linking, Platform } from 'react-native';
import type { Device, TravelMode } from '../device';

/** The platform's maps app handles its link. Without that app, the browser does. */
function buildDirectionsUrl({ lat, lon }: Position, travelMode: TravelMode): string {
  if (Platform.OS === 'ios')
    return `https://maps.apple.com/?daddr=${lat},${lon}&dirflg=${travelMode === 'walking' ? 'w' : 'd'}`;
  return `https://www.google.com/maps/dir/?api=1&destination=${lat},${lon}&travelmode=${travelMode}`;
}

function getSharedFilesDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-files');
}

export const nativeDevice: Device = {
  getTimeMs: () => Date.now(),
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  openSettings: () => Linking.openSettings(),
  openDirections: (destination, travelMode) => Linking.openURL(buildDirectionsUrl(destination, travelMode)),
  // `openURL` rejects when no call starts. The rider can still read the number on the screen.
  callPhoneNumber: (phoneNumber) =>
    Linking.openURL(`tel:${phoneNumber.replaceAll(' ', '')}`).catch(() => undefined),

  async shareJsonFile(fileName, json) {
    // The receiving app may read the file after `shareAsync` resolves, so it stays until `deleteSharedFiles`.
    const file = new File(getSharedFilesDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async deleteSharedFiles() {
    const directory = getSharedFilesDirectory();
    if (directory.exists) directory.delete();
  },
};
