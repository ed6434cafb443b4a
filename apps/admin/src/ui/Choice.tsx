import type { ComponentProps, ReactNode } from 'react';
import styles from './Field.module.css';

interface ChoiceProps extends ComponentProps<'input'> {
  type: 'radio' | 'checkbox';
  label: string;
  description?: string;
}

export function Choice({ label, description, ...inputProps }: ChoiceProps): ReactNode {
  return (
    <label className={styles.choice}>
      <input {...inputProps} />
      <span>
        <strong>{label}</strong> <small>{description}</small>
      </span>
    </label>
  );
}
