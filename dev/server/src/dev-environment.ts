import { environmentSchema, parseEnvironment } from '@garbi/api/config/environment';
import { z } from 'zod';

const devEnvironmentSchema = z.object({
  DATABASE_URL: environmentSchema.shape.DATABASE_URL.default(
    'postgres://postgres:postgres@localhost:5432/garbi_dev',
  ),
  PORT: environmentSchema.shape.PORT,
});

export function readDevEnvironment(): z.infer<typeof devEnvironmentSchema> {
  return parseEnvironment(devEnvironmentSchema, process.env);
}
