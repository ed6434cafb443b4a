/** A button that sends a request to a development route. */
interface ConsoleAction {
  label: string;
  method: 'POST' | 'PATCH';
  path: string;
  body: object;
  isCurrent?: boolean;
  /** The frame or tab in which the response's `url` opens. */
  target?: 'preview' | '_blank';
}

export interface ConsoleRow {
  label: string;
  description?: string;
  actions?: ConsoleAction[];
  link?: { url: string; target: 'preview' | '_blank' };
  /** A data URL. */
  qrCodeUrl?: string;
}

export interface ConsolePanel {
  title: string;
  rows: ConsoleRow[];
  emptyText?: string;
}
