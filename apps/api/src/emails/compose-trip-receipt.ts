import { calculateTripCost, calculateVatCents, formatCents, formatDate, type Language } from '@garbi/shared';
import type { Creditor } from '../config/app-config';
import { listMandateRows } from './compose-payment-emails';
import type { EmailContent, EmailRow } from './email-content';
import type { DirectDebitNotice, TripReceiptEmail } from './rider-email';
import { EMAIL_TEXTS } from './texts';

function listTripRows(email: TripReceiptEmail, language: Language): EmailRow[] {
  const { labels } = EMAIL_TEXTS[language];
  return [
    {
      label: `${labels.pickUp} · ${formatDate(email.startAt, 'time', language)}`,
      value: email.startCarParkName,
    },
    { label: `${labels.return} · ${formatDate(email.endAt, 'time', language)}`, value: email.endCarParkName },
    { label: labels.motorbike, value: email.plate },
  ];
}

function listCostRows(email: TripReceiptEmail, language: Language): EmailRow[] {
  const { labels, insurances } = EMAIL_TEXTS[language];
  const { ridingCents, insuranceCents, totalCents } = calculateTripCost(email.minutes, email);

  function createRateRow(name: string, centsPerMinute: number, amountCents: number): EmailRow {
    const label = `${name} · ${email.minutes}\u00A0min\u00A0×\u00A0${formatCents(centsPerMinute, language)}`;
    return { label, value: formatCents(amountCents, language) };
  }

  return [
    createRateRow(labels.riding, email.perMinuteCents, ridingCents),
    email.insurance === 'full'
      ? createRateRow(insurances.full, email.insuranceCentsPerMinute, insuranceCents)
      : { label: insurances.third_party, value: labels.included },
    { label: labels.total, value: formatCents(totalCents, language), isTotal: true },
    { label: labels.vat, value: formatCents(calculateVatCents(totalCents), language) },
  ];
}

function describePayment(totalCents: number, debit: DirectDebitNotice | null, language: Language): string {
  const texts = EMAIL_TEXTS[language];
  if (totalCents === 0) return texts.noCharge;
  if (!debit) return texts.noActiveMandate;
  return texts.describeDebit(
    formatCents(totalCents, language),
    formatDate(debit.collectionDate, 'long', language),
  );
}

export function composeTripReceipt(
  email: TripReceiptEmail,
  language: Language,
  creditor: Creditor,
): EmailContent {
  const { labels, describeReceipt } = EMAIL_TEXTS[language];
  const { totalCents } = calculateTripCost(email.minutes, email);
  const tripDate = formatDate(email.startAt, 'long', language);
  const copy = describeReceipt(formatCents(totalCents, language), tripDate);
  const paragraphs = [...copy.paragraphs, describePayment(totalCents, email.debit, language)];
  const tables = [listTripRows(email, language), listCostRows(email, language)];
  if (email.debit) tables.push(listMandateRows(email.debit, language, creditor));
  return { ...copy, paragraphs, tables, note: `${copy.note} ${labels.tripReference}: ${email.tripId}` };
}
