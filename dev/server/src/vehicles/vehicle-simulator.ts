import { VehicleGateway, type CommandResult } from '@garbi/api/adapters/vehicle-gateway';
import type { SimulationContext } from '../simulation-context';

export class VehicleSimulator extends VehicleGateway {
  static async load(_context: SimulationContext): Promise<VehicleSimulator> {
    return new VehicleSimulator();
  }
  async sendCommand(): Promise<CommandResult> {
    return 'timeout';
  }
  setTelemetryListener(): void {}
  async reportAllVehicles(): Promise<void> {}
  async runStep(): Promise<void> {}
}
