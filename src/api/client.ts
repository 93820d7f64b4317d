import createClient, { type Client } from 'openapi-fetch';
import { z } from 'zod';

import type { Services } from '@/platform/services';

import { ApiError, ConnectionError } from './errors';
import type { paths } from './generated/schema';

export const REQUEST_TIMEOUT_MILLISECONDS = 15_000;

export type ApiClient = Client<paths>;
export type SendRequest = (request: Request) => Promise<Response>;

const errorBodySchema = z.object({ code: z.string(), message: z.string() });

export function createApiClient(apiUrl: string, sendRequest: SendRequest): ApiClient {
  return createClient<paths>({ baseUrl: apiUrl, fetch: sendRequest });
}

/**
 * Returns a sender that resolves with a successful response, and otherwise throws an `ApiError` or
 * a `ConnectionError`.
 */
export function createRequestSender(fetch: Services['fetch']): SendRequest {
  return async (request) => {
    const abortController = new AbortController();
    const timeoutId = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MILLISECONDS);
    try {
      const response = await fetch(request, { signal: abortController.signal });
      return await readResponse(response);
    } catch (error) {
      throw error instanceof ApiError ? error : new ConnectionError('no response from the server');
    } finally {
      clearTimeout(timeoutId);
    }
  };
}

/** Returns the body of a successful call. */
export async function unwrapResponse<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  return (await call).data as Data;
}

/**
 * Reads the whole body, so that the timeout covers it. A body that is not the server's JSON, such
 * as a captive portal's page, throws and counts as no connection.
 */
async function readResponse(response: Response): Promise<Response> {
  const { ok, status, headers } = response;
  const text = await response.text();
  if (!ok) {
    const { code, message } = errorBodySchema.parse(JSON.parse(text));
    throw new ApiError(status, code, message);
  }
  if (status !== 204 && !headers.get('Content-Type')?.includes('json')) {
    throw new TypeError(`expected a JSON response, status=${status}`);
  }
  return new Response(text || null, { status });
}
