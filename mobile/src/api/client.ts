import createClient, { type Client } from 'openapi-fetch';

import { ApiError } from './errors';
import type { ErrorResponse, paths } from './schema';

export type ApiClient = Client<paths>;

const REQUEST_TIMEOUT_MS = 20_000;

interface ApiClientOptions {
  baseUrl: string;
  token: string | null;
  onUnauthorized?: () => void;
}

export function createAuthHeaders(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

export function createApiClient({ baseUrl, token, onUnauthorized }: ApiClientOptions): ApiClient {
  return createClient<paths>({
    baseUrl,
    headers: createAuthHeaders(token),
    async fetch(request) {
      const response = await fetch(request, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
      if (response.status === 401) onUnauthorized?.();
      return response;
    },
  });
}

export interface ApiResult<Data> {
  data?: Data;
  /** A string if a proxy, and not the API, answered. */
  error?: ErrorResponse | string;
  response: Pick<Response, 'ok' | 'status'>;
}

/** Returns the body of a successful response, and otherwise throws an `ApiError`. */
export async function unwrapResponse<Data>(request: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await request.catch((cause: unknown) => {
    throw new ApiError('offline', `The request failed: ${String(cause)}`);
  });
  if (response.ok) return data as Data;
  if (typeof error === 'object') throw new ApiError(error.code, error.message, error.params);
  throw new ApiError('internal_error', `Unexpected response with status ${response.status}`);
}
