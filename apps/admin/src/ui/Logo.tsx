import Image from 'next/image';
import type { ReactNode } from 'react';
import logo from '../assets/logo.svg';
import styles from './Logo.module.css';

export function Logo(): ReactNode {
  return (
    <div className={styles.logo}>
      <Image src={logo} alt="" width={36} height={36} loading="eager" />
      <p>
        <strong>Garbí</strong> Back office
      </p>
    </div>
  );
}
