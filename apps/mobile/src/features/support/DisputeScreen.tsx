import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useDisputeTrip } from '../../api/trip-history';
import { MessageFormScreen } from './MessageFormScreen';

export function DisputeScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { mutateAsync: disputeTrip } = useDisputeTrip(id);
  return <MessageFormScreen kind="dispute" tripId={id} sendMessage={(body) => disputeTrip({ body })} />;
}
