import { runEntryPoint, StartupError } from '@garbi/api/startup-error';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { reportResults } from '../testing/check-results';
import { checkGbfs } from './check-gbfs';
import { checkIso20022 } from './check-iso20022';

async function main(): Promise<void> {
  const [directory = '.'] = process.argv.slice(2);
  const iso20022Directory = resolve(directory, 'iso20022');
  const gbfsDirectory = resolve(directory, 'gbfs-3.1');

  const missingDirectory = [iso20022Directory, gbfsDirectory].find((path) => !existsSync(path));
  if (missingDirectory) {
    throw new StartupError(
      `${missingDirectory} does not exist.\nUsage: npm run test:conformance -- <directory>`,
    );
  }

  const results = [...(await checkIso20022(iso20022Directory)), ...(await checkGbfs(gbfsDirectory))];
  process.exitCode = reportResults(results);
}

runEntryPoint(main);
