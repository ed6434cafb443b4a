import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card with a divider between its children. */
export function GroupedList({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
