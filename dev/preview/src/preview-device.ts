import type { Device } from '@garbi/mobile/services/device';
import { showSystemNotice } from './system-notice';

export const previewDevice: Device = {
  getTimeMs: () => Date.now(),
  getLanguageTags: () => [...navigator.languages],
  isScreenReaderEnabled: async () => false,
  // A download leaves no copy in the page.
  deleteSharedFiles: async () => {},
  openSettings: async () =>
    showSystemNotice('A phone opens Settings here. Change permissions in the development console.'),
  openDirections: async ({ lat, lon }, travelMode) =>
    showSystemNotice(`A phone opens ${travelMode} directions to ${lat}, ${lon} here.`),
  callPhoneNumber: async (phoneNumber) => showSystemNotice(`A phone calls ${phoneNumber} here.`),

  async shareJsonFile(fileName, json) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    link.download = fileName;
    link.click();
  },
};
