import { emailSchema, personNameSchema } from '@garbi/shared';
import { z } from 'zod';
import { createFirstAdmin } from './admin/staff/create-first-admin';
import { environmentSchema, parseEnvironment } from './config/environment';
import { closeDatabase, connectDatabase } from './database/database';
import { migrateDatabase } from './database/migrate-database';
import { createLogger } from './logging/logger';
import { runEntryPoint, StartupError } from './startup-error';

const identitySchema = z.object({ email: emailSchema, fullName: personNameSchema });

async function main(): Promise<void> {
  const [email, ...nameParts] = process.argv.slice(2);
  const identity = identitySchema.safeParse({ email, fullName: nameParts.join(' ') });
  if (!identity.success) {
    throw new StartupError(
      `Usage: npm run create-admin -- <email> <full name>\n${z.prettifyError(identity.error)}`,
    );
  }

  const environment = parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), process.env);
  const database = await connectDatabase(environment.DATABASE_URL, createLogger('warn'));
  await migrateDatabase(database);
  const admin = await createFirstAdmin(database, identity.data, new Date());
  await closeDatabase(database);
  console.log(`${admin.email} is an admin, and can request a sign-in link in the back office.`);
}

runEntryPoint(main);
