import type { Email } from '@garbi/api/adapters/mailer';
import { simpleParser } from 'mailparser';
import type { Readable } from 'node:stream';
import { callbackify } from 'node:util';
import { SMTPServer, type SMTPServerSession } from 'smtp-server';
import { waitForPort } from '../wait-for-port';

const MAX_STORED_EMAILS = 1000;

/** An SMTP server on a free loopback port that keeps the latest emails in memory and relays none. */
export class SmtpInbox {
  /** While `false`, the server refuses connections, as in a mail outage. */
  isAvailable = true;

  private emails: Email[] = [];
  private readonly server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (_session, callback) => callback(this.isAvailable ? null : new Error('Service unavailable')),
    onData: callbackify((stream: Readable, session: SMTPServerSession) => this.storeEmail(stream, session)),
  });

  constructor() {
    // An API process that is killed during a delivery resets its connection. Unhandled, that ends this process too.
    this.server.on('error', (error) => console.warn(`An SMTP connection failed: ${error.message}`));
  }

  /** Returns the server's SMTP URL. */
  async listen(): Promise<string> {
    return `smtp://127.0.0.1:${await waitForPort(this.server.listen(0, '127.0.0.1'))}`;
  }

  close(): Promise<void> {
    return new Promise((resolve) => this.server.close(resolve));
  }

  /** Returns the emails to `recipient`, or all of them, newest first. */
  listEmails(recipient?: string): Email[] {
    return this.emails.filter((email) => !recipient || email.to === recipient);
  }

  private async storeEmail(stream: Readable, session: SMTPServerSession): Promise<void> {
    const to = session.envelope.rcptTo.map(({ address }) => address).join(', ');
    const { subject = '', text = '', html } = await simpleParser(stream);
    this.emails = [{ to, subject, text, html: html || '' }, ...this.emails].slice(0, MAX_STORED_EMAILS);
  }
}
