import { ChevronDown } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';
import { Field, type FieldProps } from './Field';
import styles from './Field.module.css';

export function SelectField(props: FieldProps & ComponentProps<'select'>): ReactNode {
  const { label, hint, error, ...selectProps } = props;
  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      renderControl={(attributes) => (
        <div className={styles.select}>
          <select {...attributes} {...selectProps} />
          <ChevronDown size={17} />
        </div>
      )}
    />
  );
}
