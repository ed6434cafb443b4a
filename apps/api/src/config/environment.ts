import { emailSchema } from '@garbi/shared';
import { electronicFormatIBAN, isValidIBAN } from 'ibantools';
import { z } from 'zod';
import { StartupError } from '../startup-error';

const ENCRYPTION_KEY_BYTES = 32;

const originSchema = z
  .url({ protocol: /^https?$/, error: 'Expected an http:// or https:// URL' })
  .transform((url) => new URL(url).origin);

const listSchema = z
  .string()
  .default('')
  .transform((text) => text.split(/[\s,]+/).filter(Boolean));

export const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'Expected a postgres:// URL' }),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Expected an smtp:// or smtps:// URL' }),
  MQTT_URL: z.url({ protocol: /^mqtts?$/, error: 'Expected an mqtt:// or mqtts:// URL' }),
  MAIL_FROM: emailSchema,
  PUBLIC_URL: originSchema,
  BACK_OFFICE_URL: originSchema,
  ENCRYPTION_KEY: z
    .base64()
    .transform((text) => Buffer.from(text, 'base64'))
    .refine((key) => key.length === ENCRYPTION_KEY_BYTES, `Expected ${ENCRYPTION_KEY_BYTES} bytes in base64`),
  SEPA_CREDITOR_NAME: z.string().max(70),
  SEPA_CREDITOR_ID: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{2}\d{2}[A-Z\d]{4,31}$/, 'Expected an identifier such as ES11000B12345674'),
  SEPA_CREDITOR_IBAN: z
    .string()
    .transform((text) => electronicFormatIBAN(text) ?? text)
    .refine((iban) => isValidIBAN(iban), 'Expected a valid IBAN'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  TRUSTED_PROXIES: listSchema.pipe(
    z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'Expected IP addresses or CIDR ranges')),
  ),
  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: listSchema,
});
export type Environment = z.infer<typeof environmentSchema>;

/** Throws one `StartupError` that lists every missing or invalid variable, without values. An empty variable is missing. */
export function parseEnvironment<T>(schema: z.ZodType<T>, variables: NodeJS.ProcessEnv): T {
  const setVariables = Object.fromEntries(Object.entries(variables).filter(([, value]) => value?.trim()));
  const result = schema.safeParse(setVariables);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `  ${name}: ${name in setVariables ? message : 'Not set'}`;
  });
  throw new StartupError(['Invalid environment; see .env.example.', ...problems].join('\n'));
}
