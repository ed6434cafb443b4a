import type { CarParkAvailability } from '@garbi/shared/admin/overview';
import { SquareParking } from 'lucide-react';
import type { ReactNode } from 'react';
import { ButtonLink } from '../../ui/ButtonLink';
import { Card } from '../../ui/Card';
import { Meter } from '../../ui/Meter';
import { StatusMessage } from '../../ui/StatusMessage';
import styles from './AvailabilityCard.module.css';

export function AvailabilityCard({ carParks }: { carParks: CarParkAvailability[] }): ReactNode {
  const highestCount = Math.max(1, ...carParks.map(({ availableCount }) => availableCount));

  return (
    <Card
      title="Availability"
      description="Motorbikes that riders can reserve, emptiest car park first"
      actions={
        <ButtonLink href="/car-parks" size="small">
          All car parks
        </ButtonLink>
      }
    >
      {carParks.length === 0 ? (
        <StatusMessage
          icon={SquareParking}
          tone="neutral"
          title="No car parks yet"
          message="An admin can add them under Car parks."
        />
      ) : (
        <ul className={styles.list}>
          {carParks.map(({ id, name, availableCount }) => (
            <li key={id}>
              {name}
              <Meter
                fraction={availableCount / highestCount}
                label={String(availableCount)}
                isLow={availableCount === 0}
              />
            </li>
          ))}
        </ul>
      )}
    </Card>
  );
}
