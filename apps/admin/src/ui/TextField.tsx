import type { ComponentProps, ReactNode } from 'react';
import { Field, type FieldProps } from './Field';

export function TextField({
  label,
  hint,
  error,
  ...inputProps
}: FieldProps & ComponentProps<'input'>): ReactNode {
  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      renderControl={(attributes) => <input autoComplete="off" {...attributes} {...inputProps} />}
    />
  );
}
