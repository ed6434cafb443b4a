import { Lock } from 'lucide-react';
import type { ReactNode } from 'react';
import { ButtonLink } from '../ui/ButtonLink';
import { Card } from '../ui/Card';
import { Page } from '../ui/Page';
import { StatusMessage } from '../ui/StatusMessage';

export function ForbiddenPage(): ReactNode {
  return (
    <Page title="Admins only">
      <Card isFlush>
        <StatusMessage
          icon={Lock}
          tone="warning"
          title="Your role cannot open this page"
          message="Ask an admin to do this for you, or to change your role."
        >
          <ButtonLink href="/">Go to the overview</ButtonLink>
        </StatusMessage>
      </Card>
    </Page>
  );
}
