import { MandateProvider } from '@garbi/api/adapters/mandate-provider';
import type { MandateStatus } from '@garbi/shared';
import type { SimulationContext } from '../simulation-context';

export class FakeMandateProvider extends MandateProvider {
  static async load(_context: SimulationContext): Promise<FakeMandateProvider> {
    return new FakeMandateProvider();
  }
  async start(mandatePageUrl: string): Promise<string> {
    return mandatePageUrl;
  }
  async getStatus(): Promise<MandateStatus> {
    return 'pending';
  }
  async queuePayment(): Promise<void> {}
  setPaymentListener(): void {}
  async runStep(): Promise<void> {}
}
