import { formatDecimalAmount } from '@garbi/api/collections/iso20022/sepa-formats';
import { batchPageSchema, type Batch } from '@garbi/shared/admin/collections';
import { STAFF_SESSION_COOKIE } from '@garbi/shared/admin/session';
import { z } from 'zod';
import { buildCamt054 } from '../bank/sample-bank-files';
import type { UnreliableNetwork } from './unreliable-network';

const BATCHES_PATH = '/admin/collections/batches';
/** Two concurrent batches are the likeliest cause of a repeated charge, and a run creates few batches. */
const BATCH_DUPLICATE_PROBABILITY = 1;
const DEBIT_PATTERN = /<EndToEndId>(\w+)<.*?<InstdAmt Ccy="EUR">([\d.]+)</gs;

export interface BankDebit {
  endToEndId: string;
  amountCents: number;
}

function parseDebits(pain008: string): BankDebit[] {
  return [...pain008.matchAll(DEBIT_PATTERN)].map(([, endToEndId = '', amount]) => ({
    endToEndId,
    amountCents: Math.round(Number(amount) * 100),
  }));
}

/** An admin who exchanges files with a bank, and that bank, which executes every debit that it receives. */
export class SimulatedCollections {
  readonly debits: BankDebit[] = [];

  private readonly headers: Record<string, string>;

  constructor(
    sessionToken: string,
    private readonly network: UnreliableNetwork,
  ) {
    this.headers = { cookie: `${STAFF_SESSION_COOKIE}=${sessionToken}` };
  }

  async collectPendingPayments(): Promise<void> {
    const { network, headers } = this;
    // The response is ignored, because a duplicated or repeated request can create several batches.
    await network.sendRequest(
      { method: 'POST', url: BATCHES_PATH, headers, data: {} },
      BATCH_DUPLICATE_PROBABILITY,
    );
    const { items } = await network.fetchBody({ url: BATCHES_PATH, headers }, batchPageSchema);
    for (const batch of items.filter(({ sentAt }) => sentAt === null)) await this.collectBatch(batch);
  }

  private async collectBatch({ id, messageId, totalCents }: Batch): Promise<void> {
    const fileRequest = { url: `${BATCHES_PATH}/${id}/file`, headers: this.headers };
    this.debits.push(...parseDebits(await this.network.fetchBody(fileRequest, z.string())));
    await this.postRequest(`${BATCHES_PATH}/${id}/sent`, {});

    const content = buildCamt054([
      { direction: 'CRDT', amount: formatDecimalAmount(totalCents), batchMessageId: messageId },
    ]);
    await this.postRequest(
      `/admin/collections/bank-files?fileName=${messageId}.xml`,
      content,
      'application/xml',
    );
  }

  private async postRequest(
    url: string,
    data: object | string,
    contentType = 'application/json',
  ): Promise<void> {
    const headers = { ...this.headers, 'content-type': contentType };
    await this.network.fetchBody({ method: 'POST', url, headers, data }, z.unknown());
  }
}
