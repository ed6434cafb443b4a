import type { Mandate } from '@garbi/shared';
import { router } from 'expo-router';
import Euro from 'lucide-react-native/icons/euro';
import Landmark from 'lucide-react-native/icons/landmark';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { GroupedList } from '../../ui/GroupedList';
import { ListItem } from '../../ui/ListItem';
import { getMandateBadge } from './get-mandate-badge';

export function MandateDetails({ mandate }: { mandate: Mandate }): ReactNode {
  const { t, formatCents, formatDate } = useI18n();
  const { status, maskedIban, replacementMaskedIban, outstandingTrips, outstandingCents } = mandate;

  return (
    <GroupedList>
      <ListItem
        icon={Landmark}
        title={maskedIban ?? t('profile.paymentMethod')}
        subtitle={t('payment.directDebit')}
        badge={getMandateBadge(status, t)}
      />
      {replacementMaskedIban !== null && (
        <ListItem
          icon={Landmark}
          title={replacementMaskedIban}
          subtitle={t('payment.replacement')}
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
        <ListItem icon={Euro} title={t('payment.outstandingTotal')} value={formatCents(outstandingCents)} />
      )}
    </GroupedList>
  );
}
