import { set, type FieldErrors, type FieldValues, type Resolver } from 'react-hook-form';
import type { ZodType } from 'zod';

/**
 * Validates a form with `schema`, and gives each field its first issue. This replaces @hookform/resolvers, which Metro
 * resolves to its CommonJS build and so bundles react-hook-form twice.
 */
export function createResolver<Input extends FieldValues, Output>(
  schema: ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return (values) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };

    const errors: FieldErrors<Input> = {};
    for (const { path, code, message } of [...result.error.issues].reverse())
      set(errors, path.join('.'), { type: code, message });
    return { values: {}, errors };
  };
}
