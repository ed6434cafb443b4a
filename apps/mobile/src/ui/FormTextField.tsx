import type { ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Input extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'error' | 'onChangeText' | 'onBlur' | 'ref'
> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
  /** Replaces the schema's message. The shared schemas have technical ones. */
  errorMessage?: string;
  onChangeText?: (text: string) => void;
}

/** A `TextField` bound to a field of a react-hook-form form. */
export function FormTextField<Input extends FieldValues, Output>(
  props: FormTextFieldProps<Input, Output>,
): ReactNode {
  const { control, name, errorMessage, onChangeText, ...textFieldProps } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  function handleChangeText(text: string): void {
    onChange(text);
    onChangeText?.(text);
  }

  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={value}
      error={error && (errorMessage ?? error.message)}
      onChangeText={handleChangeText}
      onBlur={onBlur}
    />
  );
}
