import { useId, type ReactNode } from 'react';
import styles from './Field.module.css';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

interface ControlAttributes {
  id: string;
  className: string | undefined;
  'aria-invalid': boolean;
  'aria-describedby': string;
}

/** The label, hint and error around a form control. */
export function Field(
  props: FieldProps & { renderControl: (attributes: ControlAttributes) => ReactNode },
): ReactNode {
  const { label, hint, error, renderControl } = props;
  const id = useId();
  const descriptionId = useId();

  return (
    <div className={styles.field}>
      <label htmlFor={id} className={styles.label}>
        {label}
      </label>
      {renderControl({
        id,
        className: styles.control,
        'aria-invalid': Boolean(error),
        'aria-describedby': descriptionId,
      })}
      <p id={descriptionId} className={error ? styles.error : styles.hint} aria-live="polite">
        {error ?? hint}
      </p>
    </div>
  );
}
