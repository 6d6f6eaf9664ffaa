import createClient, { type Client } from 'openapi-fetch';

import type { NetworkService } from '@/services/core-services';

import type { paths } from './schema';

const INITIAL_TIMEOUT_MILLISECONDS = 20_000;
const MAX_TIMEOUT_MILLISECONDS = 320_000;

/** No reply came from the API: no connection, a timeout, a captive portal or a proxy error. */
export class NetworkError extends Error {
  constructor(message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'NetworkError';
  }
}

/** The API answered with its error body. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

interface Reply<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

export interface ApiClient {
  serverAddress: string;
  token: string;
  /** Resolves with the body of a successful reply; throws NetworkError or ApiError otherwise. */
  sendRequest<Data>(send: (client: Client<paths>) => Promise<Reply<Data>>): Promise<Data>;
}

/** Classifies an unsuccessful reply by its parsed `body`. */
export function createReplyError(status: number, body: unknown): ApiError | NetworkError {
  const isErrorBody = typeof body === 'object' && body && 'code' in body && 'message' in body;
  return isErrorBody
    ? new ApiError(status, String(body.code), String(body.message))
    : new NetworkError(`The reply with status ${status} did not come from the API`);
}

export function createApiClient(
  network: Pick<NetworkService, 'fetch'>,
  serverAddress: string,
  token: string,
): ApiClient {
  let timeoutMilliseconds = INITIAL_TIMEOUT_MILLISECONDS;
  return {
    serverAddress,
    token,
    async sendRequest<Data>(send: (client: Client<paths>) => Promise<Reply<Data>>) {
      const controller = new AbortController();
      const timer = setTimeout(() => {
        // A large page on a slow link would otherwise time out on every attempt.
        timeoutMilliseconds = Math.min(timeoutMilliseconds * 2, MAX_TIMEOUT_MILLISECONDS);
        controller.abort();
      }, timeoutMilliseconds);
      const client = createClient<paths>({
        baseUrl: serverAddress,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        signal: controller.signal,
        fetch: (request) => network.fetch(request),
      });
      const { data, error, response } = await send(client)
        .catch((cause: unknown) => {
          throw new NetworkError(`A request to ${serverAddress} failed`, { cause });
        })
        .finally(() => clearTimeout(timer));
      if (!response.ok) {
        throw createReplyError(response.status, error);
      }
      // `data` is undefined only for a route without a reply body, whose `Data` allows that.
      return data as Data;
    },
  };
}
