import { idSchema } from '@garbi/shared';
import { Param, StandardSchemaValidationPipe } from '@nestjs/common';
import { z } from 'zod';
import { createValidationError } from './api-error';

const MAX_REPORTED_ISSUES = 20;

/** Validates each `@Body`, `@Query` and `@Param` that has a `schema`. */
export const validationPipe = new StandardSchemaValidationPipe({
  exceptionFactory: (issues) =>
    createValidationError(
      issues.slice(0, MAX_REPORTED_ISSUES).map(({ path = [], message }) => ({
        field: z.core.toDotPath(path) || 'body',
        message,
      })),
    ),
});

const idParameterSchema = z.object({ id: idSchema }).transform(({ id }) => id);

/** Injects the route's `:id` parameter, validated as a UUID. */
export function IdParam(): ParameterDecorator {
  return Param({ schema: idParameterSchema });
}
