import type { Email } from '@garbi/api/adapters/mailer';
import type { Session } from '@garbi/shared';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import type { Duration } from 'date-fns';
import { milliseconds } from 'date-fns/milliseconds';
import { RemoteRider } from './remote-rider';
import type { StartServerRequest } from './test-server-host';

async function sendCheckedRequest<T>(httpClient: AxiosInstance, request: AxiosRequestConfig): Promise<T> {
  const { status, data } = await httpClient.request<T>({ ...request, validateStatus: null });
  if (status >= 400)
    throw new Error(`${request.method} ${request.url} answered ${status}: ${JSON.stringify(data)}`);
  return data;
}

function postToHost<T>(httpClient: AxiosInstance, url: string, data: object): Promise<T> {
  const baseURL = process.env.TEST_SERVER_HOST_URL;
  if (!baseURL) throw new Error('TEST_SERVER_HOST_URL is not set; run the tests through their npm script');
  return sendCheckedRequest(httpClient, { method: 'POST', baseURL, url, data });
}

/** A test's handle on an API that runs in the test server host. */
export class RemoteTestServer {
  private constructor(
    private readonly httpClient: AxiosInstance,
    readonly url: string,
  ) {}

  static async start(httpClient: AxiosInstance, request: StartServerRequest = {}): Promise<RemoteTestServer> {
    const { url } = await postToHost<{ url: string }>(httpClient, '/start', request);
    return new RemoteTestServer(httpClient, url);
  }

  close(): Promise<void> {
    return postToHost(this.httpClient, '/close', { url: this.url });
  }

  /** Returns the response body, and throws on a 4xx or 5xx status. */
  sendRequest<T>(
    method: string,
    url: string,
    data: object = {},
    headers?: Record<string, string>,
  ): Promise<T> {
    return sendCheckedRequest(this.httpClient, {
      method,
      baseURL: this.url,
      url,
      headers,
      data: method === 'GET' ? undefined : data,
    });
  }

  /** `overrides` is the body of `POST /dev/riders`. */
  async createRider(overrides: object = {}): Promise<RemoteRider> {
    const { sessionToken, user } = await this.sendRequest<Session>('POST', '/dev/riders', overrides);
    return new RemoteRider(this, sessionToken, user);
  }

  advanceClock(duration: Duration): Promise<{ serverTime: string }> {
    return this.sendRequest('POST', '/dev/clock/advance', { seconds: milliseconds(duration) / 1000 });
  }

  /** `changes` is the body of `PATCH /dev/vehicles/{id}`. */
  updateVehicle(vehicleId: string, changes: object): Promise<unknown> {
    return this.sendRequest('PATCH', `/dev/vehicles/${vehicleId}`, changes);
  }

  listEmails(recipient: string): Promise<Email[]> {
    return this.sendRequest('GET', `/dev/emails?to=${encodeURIComponent(recipient)}`);
  }
}
