import type { ReactNode } from 'react';
import type { FieldProps } from './Field';
import styles from './Field.module.css';

/** A labelled set of `Choice` elements. */
export function ChoiceGroup({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <fieldset className={styles.field}>
      <legend className={styles.label}>{label}</legend>
      <div className={styles.choices}>{children}</div>
      <p className={error ? styles.error : styles.hint} aria-live="polite">
        {error ?? hint}
      </p>
    </fieldset>
  );
}
