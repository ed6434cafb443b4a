import type { MandateStatus, PaymentState } from '@garbi/shared';

export interface PaymentInstruction {
  paymentId: string;
  mandateReference: string;
  amountCents: number;
  createdAt: Date;
}

export interface PaymentEvent {
  paymentId: string;
  state: Exclude<PaymentState, 'pending'>;
  /** The ISO 20022 reason code of a failure, such as `AM04`. */
  reasonCode?: string;
}

/**
 * Returns the payment's state after `event`, or `null` for a withdrawn payment. A provider may debit the account only
 * after its `submitted` event returns `submitted`: the payment of a disputed trip stays `pending`.
 */
export type PaymentListener = (event: PaymentEvent) => Promise<PaymentState | null>;

export abstract class MandateProvider {
  /** Returns the URL at which the rider signs. `mandatePageUrl` is Garbí's own page for this request. */
  abstract start(mandatePageUrl: string): Promise<string>;
  /** Returns the bank's status of the signed mandate `mandateReference`. */
  abstract getStatus(mandateReference: string): Promise<MandateStatus>;
  /** Idempotent for each `paymentId`. */
  abstract queuePayment(instruction: PaymentInstruction): Promise<void>;
  abstract setPaymentListener(listener: PaymentListener): void;
}
