import { STAFF_SESSION_COOKIE } from '@garbi/shared/admin/session';
import type { StaffSession } from '../staff/staff.controller';
import type { RemoteTestServer } from './remote-test-server';

/** Sends a back-office request as a new admin. */
export async function sendStaffRequest<T>(
  server: RemoteTestServer,
  method: string,
  url: string,
  data?: object,
): Promise<T> {
  const { sessionToken } = await server.sendRequest<StaffSession>('POST', '/dev/staff');
  return server.sendRequest(method, url, data, { Cookie: `${STAFF_SESSION_COOKIE}=${sessionToken}` });
}
