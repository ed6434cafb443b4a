import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps, MouseEvent, ReactNode } from 'react';
import styles from './Button.module.css';

export interface ButtonProps extends Omit<ComponentProps<'button'>, 'className'> {
  variant?: 'primary' | 'secondary' | 'danger';
  size?: 'medium' | 'small';
  icon?: LucideIcon;
  /** Ignores presses without `disabled`, which would drop the keyboard focus. */
  isLoading?: boolean;
}

function ignoreClick(event: MouseEvent): void {
  event.preventDefault();
}

export function Button(props: ButtonProps): ReactNode {
  const {
    variant = 'secondary',
    size = 'medium',
    icon: Icon,
    isLoading,
    onClick,
    children,
    ...attributes
  } = props;

  return (
    <button
      type="button"
      className={styles.button}
      data-variant={variant}
      data-size={size}
      aria-disabled={isLoading}
      onClick={isLoading ? ignoreClick : onClick}
      {...attributes}
    >
      {isLoading ? <LoaderCircle size={16} className={styles.spinner} /> : Icon && <Icon size={16} />}
      {children}
    </button>
  );
}
