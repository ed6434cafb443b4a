import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useSendSupportMessage } from '../../api/support';
import { MessageFormScreen } from './MessageFormScreen';

export function NewMessageScreen(): ReactNode {
  const { tripId } = useLocalSearchParams<{ tripId?: string }>();
  const { mutateAsync: sendSupportMessage } = useSendSupportMessage();
  return (
    <MessageFormScreen
      kind="question"
      tripId={tripId}
      sendMessage={(body) => sendSupportMessage({ body, tripId })}
    />
  );
}
