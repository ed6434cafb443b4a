import Image from 'next/image';
import type { ReactNode } from 'react';
import welcomeScene from '../../assets/welcome.svg';
import { DocumentTitle } from '../../ui/DocumentTitle';
import { Logo } from '../../ui/Logo';
import styles from './AuthPage.module.css';

interface AuthPageProps {
  title: string;
  description: ReactNode;
  children: ReactNode;
}

export function AuthPage({ title, description, children }: AuthPageProps): ReactNode {
  return (
    <main className={styles.page}>
      <DocumentTitle title={title} />
      <div className={styles.card}>
        <Image src={welcomeScene} alt="" loading="eager" className={styles.scene} />
        <div className={styles.content}>
          <Logo />
          <header aria-live="polite">
            <h1>{title}</h1>
            <p>{description}</p>
          </header>
          {children}
        </div>
      </div>
    </main>
  );
}
