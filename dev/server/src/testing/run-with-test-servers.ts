import { runEntryPoint, StartupError } from '@garbi/api/startup-error';
import { sql } from 'drizzle-orm';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { executeOnServer } from '../database-server';
import { readDevEnvironment } from '../dev-environment';
import { createTestServerHost } from './test-server-host';

/** Runs the command in the arguments with TEST_SERVER_HOST_URL set, and exits with that command's status. */
async function main(): Promise<void> {
  const [command, ...commandArguments] = process.argv.slice(2);
  if (!command) throw new StartupError('Expected a command as the first argument');
  // Reports an unreachable server once, and not in every test.
  await executeOnServer(readDevEnvironment().DATABASE_URL, sql`select`);

  const host = createTestServerHost();
  const hostUrl = await host.listen({ host: '127.0.0.1', port: 0 });
  const child = spawn(command, commandArguments, {
    stdio: 'inherit',
    env: { ...process.env, TEST_SERVER_HOST_URL: hostUrl },
  });

  // This process outlives the command, in order to drop the temporary databases.
  process.on('SIGINT', () => child.kill('SIGINT'));
  process.on('SIGTERM', () => child.kill('SIGINT'));

  await once(child, 'exit');
  await host.close();
  process.exitCode = child.exitCode ?? 1;
}

runEntryPoint(main);
