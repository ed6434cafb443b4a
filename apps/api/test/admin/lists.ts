import type { Page } from '@garbi/shared/admin/pagination';
import type TestAgent from 'supertest/lib/agent';

type Item = { id: string } & Record<string, unknown>;

/** Returns the items of every page of the list at `path`. */
export async function listItems(client: TestAgent, path: string, query: object = {}): Promise<Item[]> {
  const response = await client.get(path).query(query).expect(200);
  const { items, nextCursor }: Page<Item> = response.body;
  return nextCursor
    ? [...items, ...(await listItems(client, path, { ...query, cursor: nextCursor }))]
    : items;
}

export async function listIds(client: TestAgent, path: string, query?: object) {
  return (await listItems(client, path, query)).map(({ id }) => id);
}

export function listAuditEntries(admin: TestAgent) {
  return listItems(admin, '/admin/audit-entries');
}
