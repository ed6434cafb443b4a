import Link from 'next/link';
import type { ReactNode } from 'react';
import type { ButtonProps } from './Button';
import styles from './Button.module.css';

interface ButtonLinkProps extends Pick<ButtonProps, 'variant' | 'size' | 'children'> {
  href: string;
}

export function ButtonLink({
  href,
  variant = 'secondary',
  size = 'medium',
  children,
}: ButtonLinkProps): ReactNode {
  return (
    <Link href={href} className={styles.button} data-variant={variant} data-size={size}>
      {children}
    </Link>
  );
}
