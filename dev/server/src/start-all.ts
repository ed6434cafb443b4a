import { runEntryPoint } from '@garbi/api/startup-error';
import axios from 'axios';
import concurrently from 'concurrently';
import { setTimeout } from 'node:timers/promises';
import { checkPrerequisites } from './check-prerequisites';
import { DEV_URLS } from './dev-config';
import { readDevEnvironment } from './dev-environment';
import { DEV_PORTS } from './dev-ports';
import { TEST_RIDERS } from './seed/test-logins';

const READY_POLL_INTERVAL_MS = 500;

const COMMANDS = [
  // `--ignore-scripts` skips `predev:api`, whose checks `main` has made.
  { name: 'api', command: 'npm run --silent --ignore-scripts dev:api', env: { PORT: DEV_PORTS.api } },
  { name: 'phone', command: `npm start --silent --workspace dev/mobile -- --port ${DEV_PORTS.metro}` },
  { name: 'preview', command: `npm start --silent --workspace dev/preview -- --port ${DEV_PORTS.preview}` },
  {
    name: 'admin',
    command: 'npm run --silent dev --workspace apps/admin',
    env: { PORT: DEV_PORTS.backOffice, API_URL: DEV_URLS.publicUrl },
  },
];

const httpClient = axios.create({ baseURL: DEV_URLS.publicUrl, proxy: false });

async function waitUntilReachable(url: string): Promise<void> {
  while (!(await httpClient.get(url).catch(() => null))) await setTimeout(READY_POLL_INTERVAL_MS);
}

async function printAddresses(): Promise<void> {
  await Promise.all([waitUntilReachable('/health'), waitUntilReachable(`${DEV_URLS.previewUrl}/status`)]);
  const { data } = await httpClient.post<{ url: string }>('/dev/sign-in-links', {
    email: TEST_RIDERS.approved.email,
  });
  console.log(`
  Garbí is running. Ctrl-C stops it.

  Console (start here)  ${DEV_URLS.publicUrl}/dev
  App preview           ${DEV_URLS.previewUrl}
  Back office           ${DEV_URLS.backOfficeUrl}
  API                   ${DEV_URLS.publicUrl}/openapi.json
  Metro, for a phone    port ${DEV_PORTS.metro}; the console has its QR code

  Sign in as ${TEST_RIDERS.approved.email}:
  ${data.url}
`);
}

async function main(): Promise<void> {
  await checkPrerequisites(readDevEnvironment().DATABASE_URL, Object.values(DEV_PORTS));

  const { result } = concurrently(COMMANDS, { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] });
  // Each command has already printed its own failure.
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
  await printAddresses();
}

runEntryPoint(main);
