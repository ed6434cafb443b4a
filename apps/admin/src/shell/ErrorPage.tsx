import { TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { Button } from '../ui/Button';
import { StatusMessage } from '../ui/StatusMessage';
import { StandalonePage } from './StandalonePage';

export function ErrorPage(): ReactNode {
  return (
    <StandalonePage title="Error">
      <StatusMessage
        icon={TriangleAlert}
        tone="error"
        title="This page stopped working"
        message="Everything that you had saved is safe."
      >
        <Button onClick={() => window.location.reload()}>Reload</Button>
      </StatusMessage>
    </StandalonePage>
  );
}
