import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type RegisterOptions,
  type UseFormRegisterReturn,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { ApiError } from '../api/errors';

/** The text for `validation_failed` in a form that calls `showFieldErrors`. */
export const FIELD_ERROR_SUMMARY = 'Correct the marked field.';

export interface SchemaForm<Input extends FieldValues, Output> extends UseFormReturn<Input, unknown, Output> {
  /** Like `register`, and adds the field's `error`. */
  registerField: (
    name: Path<Input>,
    options?: RegisterOptions<Input>,
  ) => UseFormRegisterReturn & { error?: string };
  /** Shows each message of a `validation_failed` refusal beside its field. */
  showFieldErrors: (error: Error) => void;
}

/** Replaces zod's default messages. A message that the schema sets takes precedence. */
function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === '' || issue.input === null || issue.input === undefined) return 'This is required';
  if (issue.code === 'too_small') return `Enter at least ${issue.minimum}${getUnit(issue.origin)}`;
  if (issue.code === 'too_big') return `Enter at most ${issue.maximum}${getUnit(issue.origin)}`;
  if (issue.code === 'invalid_type' && issue.expected === 'int') return 'Enter a whole number';
  if (issue.code === 'invalid_type' && issue.expected === 'number') return 'Enter a number';
  if (issue.code === 'invalid_format' && issue.format === 'email')
    return 'Enter an address such as name@example.com';
  return 'This value is not valid';
}

function getUnit(origin: string): string {
  return origin === 'string' ? ' characters' : '';
}

export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): SchemaForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: describeIssue }),
    defaultValues,
  });

  function isFormField(name: string): name is Path<Input> {
    return name in form.getValues();
  }

  function showFieldErrors(error: Error): void {
    if (!(error instanceof ApiError)) return;
    for (const { field, message } of error.body.fields ?? []) {
      if (isFormField(field)) form.setError(field, { message }, { shouldFocus: true });
    }
  }

  return {
    ...form,
    showFieldErrors,
    registerField: (name, options) => ({
      ...form.register(name, options),
      error: form.getFieldState(name, form.formState).error?.message,
    }),
  };
}
