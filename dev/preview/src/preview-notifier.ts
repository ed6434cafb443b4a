import type { Notifier } from '@garbi/mobile/services/notifier';
import { phoneStore, requestPermission } from './simulated-phone';
import { showSystemNotice } from './system-notice';

const timersById = new Map<string, number>();

export const previewNotifier: Notifier = {
  getPermission: async () => phoneStore.getState().notificationPermission,
  requestPermission: () => requestPermission('notificationPermission'),
  cancel: async (id) => window.clearTimeout(timersById.get(id)),

  async schedule(id, at, text) {
    window.clearTimeout(timersById.get(id));
    if (phoneStore.getState().notificationPermission !== 'granted') return;
    timersById.set(
      id,
      window.setTimeout(() => showSystemNotice(text), at.getTime() - Date.now()),
    );
  },
};
