import { stopProcess, type ApiProcess, type ProductionStack } from '../testing/production-stack';
import { retryUntil } from './retry-until';

/** Two API processes. One is never restarted, so that a connection or a job that it leaks stays leaked. */
export class ApiCluster {
  private readonly killedProcesses: ApiProcess[] = [];

  private constructor(
    private readonly stack: ProductionStack,
    private readonly permanentProcess: ApiProcess,
    private restartedProcess: ApiProcess,
  ) {}

  static async start(stack: ProductionStack): Promise<ApiCluster> {
    return new ApiCluster(stack, await stack.startApiProcess(), await stack.startApiProcess());
  }

  listUrls(): string[] {
    return [this.permanentProcess.url, this.restartedProcess.url];
  }

  async killAndRestartProcess(): Promise<void> {
    await stopProcess(this.restartedProcess.child, 'SIGKILL');
    this.killedProcesses.push(this.restartedProcess);
    // A process exits if it loses its database connection while starting. A supervisor would start it again.
    this.restartedProcess = await retryUntil('the API process to restart', () =>
      this.stack.startApiProcess().catch(() => undefined),
    );
  }

  /** Describes each process that exited by itself after it had started. */
  listCrashes(): string[] {
    return [this.permanentProcess, this.restartedProcess, ...this.killedProcesses].flatMap(({ child }) => {
      const exitStatus = child.exitCode ?? child.signalCode;
      return child.killed || exitStatus === null ? [] : `Process ${child.pid} exited with ${exitStatus}`;
    });
  }
}
