import { setTimeout } from 'node:timers/promises';
import type { Logger } from '../../logging/logger';
import type { TelemetryListener, TelemetryReport } from '../vehicle-gateway';

const BATCH_INTERVAL_MS = 50;
const MAX_BATCH_SIZE = 2000;
const MAX_QUEUE_LENGTH = 100_000;
const MAX_ATTEMPT_COUNT = 10;
const RETRY_DELAY_MS = 1000;

/** Passes reports to `listener` in batches, one batch at a time, and holds them through a short database outage. */
export class TelemetryQueue {
  private readonly reports: TelemetryReport[] = [];
  private draining?: Promise<void>;

  constructor(
    private readonly listener: TelemetryListener,
    private readonly logger: Logger,
  ) {}

  addReport(report: TelemetryReport): void {
    if (this.reports.length >= MAX_QUEUE_LENGTH) {
      const droppedCount = this.reports.splice(0, MAX_BATCH_SIZE).length;
      this.logger.error({ droppedCount }, 'Telemetry queue is full; dropped its oldest reports');
    }
    this.reports.push(report);
    this.draining ??= this.drainQueue();
  }

  async waitUntilEmpty(): Promise<void> {
    await this.draining;
  }

  private async drainQueue(): Promise<void> {
    while (this.reports.length > 0) {
      await setTimeout(BATCH_INTERVAL_MS);
      await this.deliverBatch(this.reports.splice(0, MAX_BATCH_SIZE));
    }
    this.draining = undefined;
  }

  private async deliverBatch(batch: readonly TelemetryReport[]): Promise<void> {
    for (let attemptNumber = 1; attemptNumber <= MAX_ATTEMPT_COUNT; attemptNumber++) {
      try {
        return await this.listener(batch);
      } catch (error) {
        this.logger.error({ error, attemptNumber, reportCount: batch.length }, 'Storing telemetry failed');
        await setTimeout(RETRY_DELAY_MS);
      }
    }
  }
}
