import { errorBodySchema } from '@garbi/shared';
import { isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import type { ZodType } from 'zod';
import { ApiError, hasErrorCode, NetworkError } from './errors';

const DEFAULT_TIMEOUT_MS = 15_000;

interface SessionAccess {
  getToken: () => string | null;
  /** Called when the API no longer accepts the current token. */
  expireSession: () => Promise<void>;
}

function convertRequestError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  const errorBody = errorBodySchema.safeParse(error.response?.data);
  if (error.response && errorBody.success) return new ApiError(error.response.status, errorBody.data);
  return new NetworkError(`Request to ${error.config?.url} got no API response: ${error.message}`);
}

export class ApiClient {
  constructor(
    private readonly httpClient: AxiosInstance,
    private readonly session: SessionAccess,
  ) {}

  /** Sends `request` with the session token and parses the response. Rejects with `ApiError` or `NetworkError`. */
  async sendRequest<T>(responseSchema: ZodType<T>, request: AxiosRequestConfig): Promise<T> {
    const sessionToken = this.session.getToken();
    const headers = sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {};
    try {
      const response = await this.httpClient.request({ timeout: DEFAULT_TIMEOUT_MS, headers, ...request });
      return responseSchema.parse(response.data);
    } catch (cause) {
      const error = convertRequestError(cause);
      const isCurrentSession = sessionToken !== null && sessionToken === this.session.getToken();
      if (isCurrentSession && hasErrorCode(error, 'unauthenticated')) await this.session.expireSession();
      throw error;
    }
  }
}
