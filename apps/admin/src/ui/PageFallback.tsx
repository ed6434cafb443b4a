import type { ReactNode } from 'react';
import { Card } from './Card';
import { Page, type PageProps } from './Page';
import { QueryFallback, type QueryFallbackProps } from './QueryFallback';

type PageFallbackProps = Pick<PageProps, 'title' | 'parent'> & QueryFallbackProps;

/** A page whose query has no data. */
export function PageFallback({ title, parent, ...fallbackProps }: PageFallbackProps): ReactNode {
  return (
    <Page title={title} parent={parent}>
      <Card isFlush>
        <QueryFallback {...fallbackProps} />
      </Card>
    </Page>
  );
}
