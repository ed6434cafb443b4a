import { calendarDateSchema } from '@garbi/shared';
import type { MaskArray } from 'react-native-mask-input';

const ISO_DATE_PATTERN = /^\d{4}-/;

function repeatDigit(digitCount: number): MaskArray {
  return Array.from({ length: digitCount }, () => /\d/);
}

/** DD/MM/YYYY, in which a separator ends the day or month early. A pasted `YYYY-MM-DD` keeps its order. */
export function getDateMask(text = ''): MaskArray {
  const compactText = text.trimStart().replace(/\s*([^\d\s])\s*/g, '$1');
  if (ISO_DATE_PATTERN.test(compactText))
    return [...repeatDigit(4), '-', ...repeatDigit(2), '-', ...repeatDigit(2)];

  const [day, month] = compactText.split(/\D/).slice(0, -1);
  const dayLength = Math.min(day?.length ?? 2, 2);
  const monthLength = Math.min(month?.length ?? 2, 2);
  return [...repeatDigit(dayLength), '/', ...repeatDigit(monthLength), '/', ...repeatDigit(4)];
}

/** Returns the `YYYY-MM-DD` date of `maskedText`, or `null` when it is incomplete or not in the calendar. */
export function parseMaskedDate(maskedText: string): string | null {
  const [day = '', month = '', year] = maskedText.split('/');
  const isoDate = year ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` : maskedText;
  return calendarDateSchema.safeParse(isoDate).data ?? null;
}
