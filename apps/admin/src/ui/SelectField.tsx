import type { ComponentProps, ReactNode } from 'react';
import { Field, type FieldProps } from './Field';

export function SelectField(props: FieldProps & ComponentProps<'select'>): ReactNode {
  const { label, hint, error, ...selectProps } = props;
  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      renderControl={(attributes) => <select {...attributes} {...selectProps} />}
    />
  );
}
