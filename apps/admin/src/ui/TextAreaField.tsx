import type { ComponentProps, ReactNode } from 'react';
import { Field, type FieldProps } from './Field';

export function TextAreaField(props: FieldProps & ComponentProps<'textarea'>): ReactNode {
  const { label, hint, error, ...textAreaProps } = props;
  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      renderControl={(attributes) => <textarea {...attributes} {...textAreaProps} />}
    />
  );
}
