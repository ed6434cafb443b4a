import type { Notifier } from '../../src/services/notifier';
import type { PermissionStatus } from '../../src/services/permission-status';

export class FakeNotifier implements Notifier {
  permission: PermissionStatus = 'granted';
  /** The rider's answer to the system prompt. */
  promptResult: PermissionStatus = 'granted';
  scheduledNotifications = new Map<string, { at: Date; text: string }>();

  getPermission = async () => this.permission;
  requestPermission = async () => (this.permission = this.promptResult);

  async schedule(id: string, at: Date, text: string) {
    if (this.permission === 'granted') this.scheduledNotifications.set(id, { at, text });
  }

  async cancel(id: string) {
    this.scheduledNotifications.delete(id);
  }
}
