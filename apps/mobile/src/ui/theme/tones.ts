import type { ColorName } from '@garbi/shared';

export type Tone = 'neutral' | 'primary' | 'warning' | 'error';

export const TONE_COLORS: Record<Tone, { container: ColorName; content: ColorName }> = {
  neutral: { container: 'surface', content: 'textSecondary' },
  primary: { container: 'primaryContainer', content: 'primaryText' },
  warning: { container: 'warningContainer', content: 'warningText' },
  error: { container: 'errorContainer', content: 'errorText' },
};
