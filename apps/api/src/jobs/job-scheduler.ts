import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { millisecondsInHour } from 'date-fns/constants';
import { Clock } from '../adapters/clock';
import { BackgroundTasks } from './background-tasks';

/** Every scheduled job. A job can create work for the jobs below it. */
const JOB_SCHEDULE = [
  { name: 'expireReservations', intervalMs: 5000 },
  { name: 'resolveStalledTrips', intervalMs: 5000 },
  { name: 'refreshPendingMandates', intervalMs: 1000 },
  { name: 'queuePendingPayments', intervalMs: 1000 },
  { name: 'sendLicenceExpiryReminders', intervalMs: millisecondsInHour },
  { name: 'deliverEmails', intervalMs: 2000 },
  { name: 'purgeExpiredAccountData', intervalMs: millisecondsInHour },
  { name: 'purgeExpiredBankFiles', intervalMs: millisecondsInHour },
] as const;

type JobName = (typeof JOB_SCHEDULE)[number]['name'];

/** A job must be safe to run in several processes at once. */
type Job = (now: Date) => Promise<void>;

@Injectable()
export class JobScheduler implements OnModuleDestroy {
  private readonly jobs = new Map<JobName, Job>();
  private readonly runningJobNames = new Set<JobName>();
  private timers: NodeJS.Timeout[] = [];

  constructor(
    private readonly clock: Clock,
    private readonly backgroundTasks: BackgroundTasks,
  ) {}

  registerJob(name: JobName, job: Job): void {
    this.jobs.set(name, job);
  }

  /** Runs each job now, and then at its interval until the application closes. */
  startTimers(): void {
    for (const { name } of JOB_SCHEDULE) this.startJob(name);
    this.timers = JOB_SCHEDULE.map(({ name, intervalMs }) =>
      setInterval(() => this.startJob(name), intervalMs),
    );
  }

  /** Runs every job once, in schedule order. */
  async runAllJobs(): Promise<void> {
    for (const { name } of JOB_SCHEDULE) await this.runJob(name);
  }

  onModuleDestroy(): void {
    this.timers.forEach(clearInterval);
  }

  private async runJob(name: JobName): Promise<void> {
    await this.jobs.get(name)?.(this.clock.getNow());
  }

  private startJob(name: JobName): void {
    if (this.runningJobNames.has(name)) return;
    this.runningJobNames.add(name);
    this.backgroundTasks.trackTask(
      name,
      this.runJob(name).finally(() => this.runningJobNames.delete(name)),
    );
  }
}
