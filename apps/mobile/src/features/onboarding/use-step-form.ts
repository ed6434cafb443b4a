import { useEffect } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { ZodType } from 'zod';
import { createResolver } from '../../forms/create-resolver';

/** With `isEditing`, errors show at once, because the review reopens a step that is no longer valid. */
export function useStepForm<Input extends FieldValues, Output>(
  schema: ZodType<Output, Input>,
  { draft, isEditing }: { draft: DefaultValues<NoInfer<Input>>; isEditing: boolean },
): UseFormReturn<Input, unknown, Output> {
  const form = useForm({
    resolver: createResolver(schema),
    defaultValues: draft,
    mode: isEditing ? 'onChange' : 'onTouched',
  });
  const { trigger: validateFields } = form;

  useEffect(() => {
    if (isEditing) void validateFields();
  }, [isEditing, validateFields]);

  return form;
}
