import { errorBodySchema } from '@garbi/shared';
import { create, isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { createContext, use } from 'react';
import type { ZodType } from 'zod';
import { ApiError, NetworkError } from './errors';

const DEFAULT_TIMEOUT_MS = 30_000;

/** A refused download has its JSON error body in a `Blob`. */
async function readErrorBody(data: unknown): Promise<unknown> {
  const isJsonBlob = data instanceof Blob && data.type.startsWith('application/json');
  return isJsonBlob ? JSON.parse(await data.text()) : data;
}

async function convertRequestError(error: unknown): Promise<unknown> {
  if (!isAxiosError(error)) return error;
  const errorBody = errorBodySchema.safeParse(await readErrorBody(error.response?.data));
  if (errorBody.success) return new ApiError(errorBody.data);
  return new NetworkError(`Request to ${error.config?.url} got no API response: ${error.message}`);
}

export class ApiClient {
  private readonly httpClient: AxiosInstance;

  constructor(apiUrl: string) {
    this.httpClient = create({ baseURL: apiUrl, withCredentials: true, timeout: DEFAULT_TIMEOUT_MS });
  }

  /** Sends `request` with the session cookie and parses the response. Rejects with `ApiError` or `NetworkError`. */
  async sendRequest<T>(responseSchema: ZodType<T>, request: AxiosRequestConfig): Promise<T> {
    try {
      const response = await this.httpClient.request(request);
      return responseSchema.parse(response.data);
    } catch (error) {
      throw await convertRequestError(error);
    }
  }

  buildUrl(path: string): string {
    return this.httpClient.getUri({ url: path });
  }
}

export const ApiClientContext = createContext<ApiClient | null>(null);

export function useApiClient(): ApiClient {
  const apiClient = use(ApiClientContext);
  if (!apiClient) throw new Error('useApiClient was called outside ApiProvider');
  return apiClient;
}
