import type { RiderReference } from '@garbi/shared/admin/references';
import type { ReactNode } from 'react';
import { Person } from '../../ui/Person';
import { getRiderName } from './rider-labels';

export function RiderName({ rider }: { rider: RiderReference }): ReactNode {
  return <Person name={getRiderName(rider)} caption={rider.email} />;
}
