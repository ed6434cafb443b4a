import { isDeepStrictEqual } from 'node:util';

/** A button that sends a request to a development route. */
interface ConsoleAction {
  label: string;
  method: 'POST' | 'PATCH';
  path: string;
  body: object;
  /** The frame or tab in which the response's `url` opens. */
  target?: 'preview' | '_blank';
}

export interface ConsoleRow {
  label: string;
  description?: string;
  actions?: ConsoleAction[];
  /** The segments of a control that shows and changes one setting. */
  options?: (ConsoleAction & { isSelected: boolean })[];
  link?: { url: string; target: 'preview' | '_blank' };
  /** A data URL. */
  qrCodeUrl?: string;
}

export interface ConsolePanel {
  title: string;
  rows: ConsoleRow[];
  emptyText?: string;
}

export type ConsoleColumn = ConsolePanel[];

/** The changes that each option makes, by the label of its row and then by its own label. */
export type SettingOptions<State> = Record<string, Record<string, Partial<State>>>;

/** Each option sends its changes to `PATCH path`, and is selected while `state` has them. */
export function buildSettingRows<State>(
  path: string,
  state: State,
  settingOptions: SettingOptions<State>,
): ConsoleRow[] {
  return Object.entries(settingOptions).map(([rowLabel, changesByLabel]) => ({
    label: rowLabel,
    options: Object.entries(changesByLabel).map(([label, changes]) => ({
      label,
      method: 'PATCH',
      path,
      body: changes,
      isSelected: isDeepStrictEqual(state, { ...state, ...changes }),
    })),
  }));
}
