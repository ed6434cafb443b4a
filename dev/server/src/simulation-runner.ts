import { BackgroundTasks } from '@garbi/api/jobs/background-tasks';
import { JobScheduler } from '@garbi/api/jobs/job-scheduler';
import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { FakeMandateProvider } from './bank/fake-mandate-provider';
import { VehicleSimulator } from './vehicles/vehicle-simulator';

const STEP_INTERVAL_MS = 1000;

/** Drives the simulated vehicles, the fake bank and the scheduled jobs. */
@Injectable()
export class SimulationRunner implements OnModuleDestroy {
  private timer?: NodeJS.Timeout;
  private isStepRunning = false;

  constructor(
    private readonly vehicleSimulator: VehicleSimulator,
    private readonly bank: FakeMandateProvider,
    private readonly jobScheduler: JobScheduler,
    private readonly backgroundTasks: BackgroundTasks,
  ) {}

  async startTimers(): Promise<void> {
    await this.vehicleSimulator.reportAllVehicles();
    this.jobScheduler.startTimers();
    this.timer = setInterval(
      () => this.backgroundTasks.trackTask('simulationStep', this.runStep()),
      STEP_INTERVAL_MS,
    );
  }

  /** Has every connected vehicle report and the bank settle what is due, then runs every job. */
  async runDueWork(): Promise<void> {
    await this.vehicleSimulator.reportAllVehicles();
    await this.bank.runStep();
    await this.jobScheduler.runAllJobs();
  }

  onModuleDestroy(): void {
    clearInterval(this.timer);
  }

  private async runStep(): Promise<void> {
    if (this.isStepRunning) return;
    this.isStepRunning = true;
    try {
      await this.vehicleSimulator.runStep();
      await this.bank.runStep();
    } finally {
      this.isStepRunning = false;
    }
  }
}
