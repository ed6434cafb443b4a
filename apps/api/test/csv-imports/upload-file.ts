import type { TestServer } from '@garbi/dev-server/testing/start-test-server';
import { importReportSchema, type ImportKind } from '@garbi/shared/admin/csv-imports';
import { createStaffClient } from '../support/clients';

/** Posts `lines` as a CSV file to `/admin/imports/<path>`, as a new admin. */
export async function uploadFile(server: TestServer, path: string, lines: string[]) {
  const admin = await createStaffClient(server);
  return admin.post(`/admin/imports/${path}`).type('text/csv').send(lines.join('\n'));
}

export async function importFile(server: TestServer, kind: ImportKind, lines: string[]) {
  const response = await uploadFile(server, kind, lines);
  return importReportSchema.parse(response.body);
}

export async function previewFile(server: TestServer, kind: ImportKind, lines: string[]) {
  const response = await uploadFile(server, `${kind}/preview`, lines);
  return importReportSchema.parse(response.body);
}
