import { runEntryPoint } from '@garbi/api/startup-error';
import { checkPrerequisites } from './check-prerequisites';
import { readDevEnvironment } from './dev-environment';

async function main(): Promise<void> {
  const { DATABASE_URL, PORT } = readDevEnvironment();
  await checkPrerequisites(DATABASE_URL, [PORT]);
}

runEntryPoint(main);
