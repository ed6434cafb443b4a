import type { ReactNode } from 'react';
import { Badge } from '../../ui/Badge';
import { ButtonLink } from '../../ui/ButtonLink';
import { Card } from '../../ui/Card';
import { DetailList } from '../../ui/DetailList';
import { QueryFallback } from '../../ui/QueryFallback';
import { PhoneLink } from './PhoneLink';
import { LANGUAGE_NAMES, MANDATE_BADGES, VERIFICATION_BADGES } from './rider-labels';
import { RiderName } from './RiderName';
import { useRider } from './use-rider';

/** A rider's summary beside a trip, a message or a vehicle. */
export function RiderCard({ riderId }: { riderId: string }): ReactNode {
  const query = useRider(riderId);
  const rider = query.data;

  return (
    <Card
      title="Rider"
      actions={
        <ButtonLink href={`/riders/${riderId}`} size="small">
          Open rider
        </ButtonLink>
      }
    >
      {rider ? <RiderName rider={rider} /> : <QueryFallback query={query} />}
      {rider && !rider.deletedAt && (
        <DetailList
          details={{
            Phone: rider.phone && <PhoneLink phone={rider.phone} />,
            Language: LANGUAGE_NAMES[rider.language],
            Licence: <Badge {...VERIFICATION_BADGES[rider.verification]} />,
            'Direct debit': <Badge {...MANDATE_BADGES[rider.mandateStatus]} />,
          }}
        />
      )}
    </Card>
  );
}
