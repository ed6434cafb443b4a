import { createTransport, type Transporter } from 'nodemailer';
import { Mailer, type Email } from './mailer';

const SMTP_TIMEOUT_MS = 8000;

export class SmtpMailer extends Mailer {
  private readonly transporter: Transporter;

  constructor(smtpUrl: string, senderAddress: string) {
    super();
    this.transporter = createTransport(
      {
        url: smtpUrl,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from: { name: 'Garbí', address: senderAddress } },
    );
  }

  async sendEmail(email: Email): Promise<void> {
    try {
      await this.transporter.sendMail(email);
    } catch (error) {
      // The original error is dropped because an SMTP response repeats the recipient's address.
      const errorCode = error instanceof Error && 'code' in error ? String(error.code) : 'unknown';
      throw new Error(`SMTP delivery failed with code "${errorCode}"`);
    }
  }
}
