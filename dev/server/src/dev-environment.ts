import { environmentSchema, parseEnvironment } from '@garbi/api/config/environment';
import { z } from 'zod';

const devEnvironmentSchema = z.object({
  DATABASE_URL: environmentSchema.shape.DATABASE_URL.default(
    'postgres://postgres:postgres@localhost:5432/garbi_dev',
  ),
  // The development API builds its public URL from the port before it listens.
  PORT: environmentSchema.shape.PORT.refine((port) => port > 0, 'Expected a port above 0'),
});

export function readDevEnvironment(): z.infer<typeof devEnvironmentSchema> {
  return parseEnvironment(devEnvironmentSchema, process.env);
}
