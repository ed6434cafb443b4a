import type { Trip } from '@garbi/shared';
import type { InboxMessage } from '@garbi/shared/admin/support';
import { Scale } from 'lucide-react';
import type { ReactNode } from 'react';
import { DialogButton } from '../../ui/DialogButton';
import { useMessages } from '../support/use-messages';
import { ResolveDisputeDialog } from './ResolveDisputeDialog';

/** Returns the oldest unanswered message from the dispute onwards. `messages` are newest first. */
function findOpenMessage({ disputedAt }: Trip, messages: InboxMessage[] = []): InboxMessage | undefined {
  return messages.findLast(({ createdAt, repliedAt }) => !repliedAt && disputedAt && createdAt >= disputedAt);
}

export function ResolveDisputeButton({ trip }: { trip: Trip }): ReactNode {
  const { data: messages } = useMessages({ tripId: trip.id });

  return (
    <DialogButton
      variant="primary"
      icon={Scale}
      disabled={!messages}
      renderDialog={(onClose) => (
        <ResolveDisputeDialog trip={trip} openMessage={findOpenMessage(trip, messages)} onClose={onClose} />
      )}
    >
      Resolve dispute
    </DialogButton>
  );
}
