export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export abstract class Mailer {
  /** Resolves once the mail server has accepted `email`. A rejection's message contains no address. */
  abstract sendEmail(email: Email): Promise<void>;
}
