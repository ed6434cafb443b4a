import type { Email } from '@garbi/api/adapters/mailer';
import type { SmtpInbox } from '../inbox/smtp-inbox';

const TRIP_ID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/;

export class ReceiptCounter {
  readonly tripIds = new Set<string>();
  /** Delivery is at least once: a process that fails just after sending a receipt sends it again. */
  repeatedCount = 0;

  private readonly countedEmails = new WeakSet<Email>();

  constructor(private readonly inbox: SmtpInbox) {}

  /** Call every few seconds, because the inbox keeps only its latest emails. */
  countNewReceipts(): void {
    for (const email of this.inbox.listEmails()) {
      const tripId = !this.countedEmails.has(email) && TRIP_ID_PATTERN.exec(email.text)?.[0];
      if (!tripId) continue;
      this.countedEmails.add(email);
      if (this.tripIds.has(tripId)) this.repeatedCount += 1;
      this.tripIds.add(tripId);
    }
  }
}
