import { Ajv } from 'ajv';
import addFormats from 'ajv-formats';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { seedSampleData } from '../seed/seed-sample-data';
import { startTestServer } from '../testing/start-test-server';
import { TemporaryDatabase } from '../testing/temporary-database';
import { TEST_START_TIME } from '../testing/test-start-time';
import type { CheckResult } from '../testing/check-results';

const feedSchema = z.object({ name: z.string(), url: z.url() });
const discoverySchema = z.object({ data: z.object({ feeds: z.array(feedSchema) }) });

async function fetchJson(url: string): Promise<unknown> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} answered ${response.status}; expected 200`);
  return response.json();
}

async function validateFeed(
  directory: string,
  { name, url }: z.infer<typeof feedSchema>,
): Promise<CheckResult> {
  // The published schemas use keywords that Ajv's strict mode refuses.
  const ajv = addFormats(new Ajv({ allErrors: true, strict: false }));
  const schema = JSON.parse(await readFile(join(directory, `${name}.json`), 'utf8'));
  const isValid = ajv.validate(schema, await fetchJson(url));
  return { name: `GBFS: validate ${name}`, errors: isValid ? [] : [ajv.errorsText()] };
}

async function validateFeeds(directory: string, discoveryUrl: string): Promise<CheckResult[]> {
  const { feeds } = discoverySchema.parse(await fetchJson(discoveryUrl)).data;
  return Promise.all(
    [{ name: 'gbfs', url: discoveryUrl }, ...feeds].map((feed) => validateFeed(directory, feed)),
  );
}

/** Serves the sample data from a temporary database. `directory` has a JSON Schema for each feed. */
export async function checkGbfs(directory: string): Promise<CheckResult[]> {
  const temporaryDatabase = await TemporaryDatabase.create();
  const server = await startTestServer(temporaryDatabase.database, { frozenAt: TEST_START_TIME });
  try {
    await seedSampleData(server);
    return await validateFeeds(directory, `${server.url}/gbfs/gbfs.json`);
  } finally {
    await server.close();
    await temporaryDatabase.drop();
  }
}
