import { formatInternationalNumber } from '@garbi/shared/admin/phone-number';
import type { ReactNode } from 'react';

export function PhoneLink({ phone }: { phone: string }): ReactNode {
  return <a href={`tel:${phone}`}>{formatInternationalNumber(phone)}</a>;
}
