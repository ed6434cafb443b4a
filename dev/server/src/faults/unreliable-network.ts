import { errorBodySchema } from '@garbi/shared';
import axios, { isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';
import type { ApiCluster } from './api-cluster';
import { pickRandomItem } from './pick-random-item';
import { retryUntil } from './retry-until';

const DUPLICATE_PROBABILITY = 0.1;
const DROP_PROBABILITY = 0.05;
const REQUEST_TIMEOUT_MS = 20_000;

type ApiRequest = Pick<AxiosRequestConfig, 'method' | 'url' | 'headers' | 'data'>;
type ApiResponse = AxiosResponse<unknown>;

/** Throws unless `response` is a success. */
export function parseResponse<T>({ config, status, data }: ApiResponse, schema: z.ZodType<T>): T {
  if (status < 400) return schema.parse(data);
  throw new Error(`${config.url} has status ${status}; expected a success: ${JSON.stringify(data)}`);
}

export function findErrorCode(response: ApiResponse): string | undefined {
  return errorBodySchema.safeParse(response.data).data?.code;
}

/** Sends some requests to both API processes at once, and discards some responses. */
export class UnreliableNetwork {
  readonly statistics = {
    requestCount: 0,
    duplicatedCount: 0,
    droppedCount: 0,
    unansweredCount: 0,
    serverErrorCount: 0,
  };

  private readonly http = axios.create({
    proxy: false,
    maxRedirects: 0,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: (status) => status < 500,
  });

  constructor(private readonly cluster: ApiCluster) {}

  /** Repeats `request` until it receives a success or a refusal. */
  sendRequest(request: ApiRequest, duplicateProbability = DUPLICATE_PROBABILITY): Promise<ApiResponse> {
    return retryUntil(`a response from ${request.url}`, () =>
      this.attemptRequest(request, duplicateProbability),
    );
  }

  async fetchBody<T>(request: ApiRequest, schema: z.ZodType<T>): Promise<T> {
    return parseResponse(await this.sendRequest(request), schema);
  }

  private async attemptRequest(
    request: ApiRequest,
    duplicateProbability: number,
  ): Promise<ApiResponse | null> {
    const isDuplicated = Math.random() < duplicateProbability;
    if (isDuplicated) this.statistics.duplicatedCount += 1;
    const apiUrls = isDuplicated ? this.cluster.listUrls() : [pickRandomItem(this.cluster.listUrls())];
    const responses = await Promise.all(apiUrls.map((apiUrl) => this.sendToProcess(apiUrl, request)));

    if (Math.random() >= DROP_PROBABILITY) return pickRandomItem(responses);
    this.statistics.droppedCount += 1;
    return null;
  }

  /** Returns `null` for a connection error, a timeout or a 5xx status. */
  private async sendToProcess(baseURL: string, request: ApiRequest): Promise<ApiResponse | null> {
    this.statistics.requestCount += 1;
    try {
      return await this.http.request({ ...request, baseURL });
    } catch (error) {
      if (isAxiosError(error) && error.response) this.statistics.serverErrorCount += 1;
      else this.statistics.unansweredCount += 1;
      return null;
    }
  }
}
