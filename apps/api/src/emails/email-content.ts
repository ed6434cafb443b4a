interface LabelledValue {
  label: string;
  value: string;
}

export interface EmailRow extends LabelledValue {
  isTotal?: boolean;
}

/** The sentences of an email. */
export interface EmailCopy {
  subject: string;
  title: string;
  /** The end of the title, in the accent colour. */
  titleAccent: string;
  paragraphs: string[];
  /** Small print that closes the email. */
  note: string;
}

/** An email as plain text, in the order of its layout. `renderEmail` escapes every string. */
export interface EmailContent extends EmailCopy {
  /** Makes the accent colour red. */
  isAlert?: boolean;
  quotes?: LabelledValue[];
  tables?: EmailRow[][];
  action?: { label: string; url: URL };
}
