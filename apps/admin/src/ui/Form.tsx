import type { ReactNode, SyntheticEvent } from 'react';
import { Stack } from './Stack';

export interface FormProps {
  /** The result of react-hook-form's `handleSubmit`, or a plain callback for a form without fields. */
  onSubmit: () => Promise<unknown> | void;
  children?: ReactNode;
}

export function Form({ onSubmit, children }: FormProps): ReactNode {
  function submitForm(event: SyntheticEvent): void {
    event.preventDefault();
    void onSubmit();
  }

  return (
    <form noValidate onSubmit={submitForm}>
      <Stack>{children}</Stack>
    </form>
  );
}
