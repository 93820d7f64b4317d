import type { Account } from '@/api/account';
import type { paths } from '@/api/generated/schema';

import { createFakeSyncServer, type FakeSyncServer } from './fakeSyncServer';
import { createAccount, createTokenPair } from './fixtures';

type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

export interface FakeRequest {
  method: string;
  path: string;
  query: URLSearchParams;
  headers: Headers;
  /** Parsed if it is JSON. */
  body: unknown;
}

/** Returns a `Response`, a JSON body for a 200, or undefined for a 204. */
type Handler = (request: FakeRequest) => unknown;

/** The server, as screen tests see it through `fetch`. End-to-end tests use the real one. */
export interface FakeBackend {
  /** What `GET /me` returns. */
  account: Account;
  requests: FakeRequest[];
  sync: FakeSyncServer;
  /** Sets the handler of an operation, in place of any earlier one. */
  setHandler(method: Method, path: keyof paths, handler: Handler): void;
  findRequests(method: Method, path: keyof paths): FakeRequest[];
  handleRequest(request: Request, signal?: AbortSignal | null): Promise<Response>;
}

export function createErrorResponse(status: number, code: string, message = code): Response {
  return createJsonResponse({ code, message }, status);
}

export function createFakeBackend(): FakeBackend {
  const routes: { method: Method; path: string; handler: Handler }[] = [];

  const backend: Omit<FakeBackend, 'sync'> = {
    account: createAccount(),
    requests: [],
    setHandler: (method, path, handler) => routes.unshift({ method, path, handler }),
    findRequests: (method, path) =>
      backend.requests.filter((request) => matchesOperation(request, method, path)),
    async handleRequest(fetchRequest, signal) {
      const request = await parseRequest(fetchRequest);
      backend.requests.push(request);
      const route = routes.find(({ method, path }) => matchesOperation(request, method, path));
      if (!route) {
        return createErrorResponse(404, 'notFound');
      }
      const output = await Promise.race([route.handler(request), rejectOnAbort(signal)]);
      if (output instanceof Response) {
        return output;
      }
      return output === undefined
        ? new Response(null, { status: 204 })
        : createJsonResponse(output);
    },
  };

  for (const path of ['/auth/signup', '/auth/login', '/auth/refresh'] as const) {
    backend.setHandler('POST', path, () => createTokenPair(backend.account.id));
  }
  backend.setHandler('POST', '/auth/logout', () => undefined);
  backend.setHandler('GET', '/me', () => backend.account);
  backend.setHandler('GET', '/capabilities', () => ({
    hasLanguageModel: false,
    hasTranscriber: true,
    hasSpeaker: false,
    hasMailer: false,
  }));
  return Object.assign(backend, { sync: createFakeSyncServer(backend) });
}

async function parseRequest(request: Request): Promise<FakeRequest> {
  const { method, headers } = request;
  const { pathname: path, searchParams: query } = new URL(request.url);
  const text = await request.text();
  const isJson = text !== '' && headers.get('Content-Type') === 'application/json';
  return { method, path, query, headers, body: isJson ? JSON.parse(text) : text };
}

function matchesOperation(request: FakeRequest, method: Method, path: string): boolean {
  const pathPattern = new RegExp(`^${path.replace(/\{\w+\}/g, '[^/]+')}$`);
  return request.method === method && pathPattern.test(request.path);
}

function createJsonResponse(body: unknown, status = 200): Response {
  const headers = { 'Content-Type': 'application/json' };
  return new Response(JSON.stringify(body), { status, headers });
}

function rejectOnAbort(signal: AbortSignal | null | undefined): Promise<never> {
  return new Promise((_, reject) => signal?.addEventListener('abort', reject));
}
