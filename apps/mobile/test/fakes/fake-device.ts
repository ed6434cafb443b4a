import { TEST_START_TIME } from '@garbi/dev-server/testing/test-start-time';
import type { Device } from '../../src/services/device';

export class FakeDevice implements Device {
  /** Frozen, like the test server's clock. */
  timeMs = TEST_START_TIME.getTime();
  languageTags = ['en-GB'];

  getTimeMs = () => this.timeMs;
  getLanguageTags = () => this.languageTags;
  isScreenReaderEnabled = jest.fn().mockResolvedValue(false);
  openSettings = jest.fn().mockResolvedValue(undefined);
  openDirections = jest.fn().mockResolvedValue(undefined);
  callPhoneNumber = jest.fn().mockResolvedValue(undefined);
  shareJsonFile = jest.fn().mockResolvedValue(undefined);
  deleteSharedFiles = jest.fn().mockResolvedValue(undefined);
}
