import type { Overview } from '@garbi/shared/admin/overview';
import Image from 'next/image';
import Link from 'next/link';
import type { ReactNode } from 'react';
import motorbike from '../../assets/motorbike.svg';
import { formatCount } from '../../formatting';
import styles from './FleetSummary.module.css';

export function FleetSummary({ overview }: { overview: Overview }): ReactNode {
  const { activeTripCount, vehicleCount, availableVehicleCount, carParkCount } = overview;

  return (
    <section className={styles.panel}>
      <div>
        <h2>
          {formatCount(activeTripCount, 'trip')} in progress,{' '}
          <span>{formatCount(availableVehicleCount, 'motorbike')} ready to ride.</span>
        </h2>
        <p>
          The fleet has {formatCount(vehicleCount, 'motorbike')} and {formatCount(carParkCount, 'car park')}.{' '}
          <Link href="/trips?filter=unfinished">See trips in progress</Link>
        </p>
      </div>
      <Image src={motorbike} alt="" loading="eager" />
    </section>
  );
}
