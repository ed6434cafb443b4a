import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { Logger } from '../logging/logger';

/** Work that no request awaits. A failure is logged, and shutdown waits for the tasks that are running. */
@Injectable()
export class BackgroundTasks implements OnApplicationShutdown {
  private readonly runningTasks = new Set<Promise<unknown>>();

  constructor(private readonly logger: Logger) {}

  trackTask(taskName: string, task: Promise<unknown>): void {
    const trackedTask = task
      .catch((error: unknown) => this.logger.error({ taskName, error }, 'Background task failed'))
      .finally(() => this.runningTasks.delete(trackedTask));
    this.runningTasks.add(trackedTask);
  }

  async waitUntilIdle(): Promise<void> {
    while (this.runningTasks.size > 0) await Promise.all(this.runningTasks);
  }

  onApplicationShutdown(): Promise<void> {
    return this.waitUntilIdle();
  }
}
