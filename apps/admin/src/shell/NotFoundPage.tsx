import { Signpost } from 'lucide-react';
import type { ReactNode } from 'react';
import { ButtonLink } from '../ui/ButtonLink';
import { StatusMessage } from '../ui/StatusMessage';
import { StandalonePage } from './StandalonePage';

export function NotFoundPage(): ReactNode {
  return (
    <StandalonePage title="Page not found">
      <StatusMessage
        icon={Signpost}
        title="Page not found"
        message="Check the address, or start from the overview."
      >
        <ButtonLink href="/">Go to the overview</ButtonLink>
      </StatusMessage>
    </StandalonePage>
  );
}
