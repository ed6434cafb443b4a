import type { MandateStatus } from '@garbi/shared';
import { MandateProvider } from './mandate-provider';

/** SEPA Core direct debit, in which the creditor holds the mandates and exchanges files with its bank. */
export class SepaMandateProvider extends MandateProvider {
  async start(mandatePageUrl: string): Promise<string> {
    return mandatePageUrl;
  }

  /** A Core mandate is valid from its signature. No bank sees it before the first debit. */
  async getStatus(): Promise<MandateStatus> {
    return 'active';
  }

  /** The pending rows of `payments` are the queue, from which `BatchCreationService` builds each file. */
  async queuePayment(): Promise<void> {}

  /** The bank pushes no events. `BankFileImportService` reads them from its files. */
  setPaymentListener(): void {}
}
