import type { Request, Response } from 'express';
import type { z } from 'zod';

import type { ServerContext } from '../context';
import type { AuthenticatedUser } from '../features/accounts/sessions';
import type { Profile } from '../features/profiles/service';
import type { RateLimitName } from '../features/rate-limits/service';

export interface RouteContract {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'delete';
  /** In OpenAPI syntax: `/articles/{id}`. */
  path: string;
  /** `user` needs a Bearer token (401). `profile` also needs a finished onboarding (409). */
  access: 'public' | 'user' | 'profile';
  rateLimit?: RateLimitName;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** Keyed by lowercase header name. */
  headers?: z.ZodObject;
  /** A JSON request body. */
  body?: z.ZodType;
  /** The media type of a binary request body, which the handler receives as a `Buffer`. */
  binaryBodyType?: string;
  maxBodyBytes?: number;
  /** The 200 JSON response; undeclared fields are dropped. With no response declared, 204. */
  response?: z.ZodType;
  /** The media type of a binary response, which the handler writes to `response` itself. */
  binaryResponseType?: string;
  /** Descriptions of the refusals that are particular to this route, by status. */
  errors?: Record<number, string>;
}

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

export interface RouteInput<Contract extends RouteContract> {
  context: ServerContext;
  user: Contract['access'] extends 'public' ? null : AuthenticatedUser;
  profile: Contract['access'] extends 'profile' ? Profile : null;
  params: Parsed<Contract['params']>;
  query: Parsed<Contract['query']>;
  headers: Parsed<Contract['headers']>;
  body: Contract['binaryBodyType'] extends string ? Buffer : Parsed<Contract['body']>;
  request: Request;
  response: Response;
}

type RouteOutput<Schema> = Schema extends z.ZodType ? z.input<Schema> : unknown;

type RouteHandler<Contract extends RouteContract> = (
  input: RouteInput<Contract>,
) => RouteOutput<Contract['response']> | Promise<RouteOutput<Contract['response']>>;

export interface Route {
  contract: RouteContract;
  handleRequest(input: Record<keyof RouteInput<RouteContract>, unknown>): unknown;
}

/** Declares a route once. The contract gives its validation, handler types and OpenAPI operation. */
export function defineRoute<const Contract extends RouteContract>(
  contract: Contract,
  handleRequest: RouteHandler<Contract>,
): Route {
  return { contract, handleRequest };
}
