import type { Mandate } from '@garbi/shared';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { GroupedList } from '../../ui/GroupedList';
import { ListItem } from '../../ui/ListItem';
import { BankAccountItem } from './BankAccountItem';
import { getMandateBadge } from './get-mandate-badge';

export function MandateDetails({ mandate }: { mandate: Mandate }): ReactNode {
  const { t, formatCents, formatDate } = useI18n();
  const { status, maskedIban, replacementMaskedIban, outstandingTrips, outstandingCents } = mandate;

  return (
    <GroupedList>
      <BankAccountItem maskedIban={maskedIban} badge={getMandateBadge(status, t)} />
      {replacementMaskedIban !== null && (
        <BankAccountItem
          maskedIban={replacementMaskedIban}
          isReplacement
          badge={getMandateBadge('pending', t)}
        />
      )}
      {outstandingTrips.map(({ tripId, endAt, amountCents }) => (
        <ListItem
          key={tripId}
          icon={ReceiptText}
          title={t('payment.outstanding')}
          subtitle={t('payment.tripDate', { date: formatDate(endAt, 'dayMonth') })}
          value={formatCents(amountCents)}
          onPress={() => router.navigate(`/trips/${tripId}`)}
        />
      ))}
      {outstandingTrips.length > 1 && (
        <ListItem
          icon={ReceiptText}
          title={t('payment.outstandingTotal')}
          value={formatCents(outstandingCents)}
        />
      )}
    </GroupedList>
  );
}
