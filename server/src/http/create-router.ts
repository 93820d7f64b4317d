import { promisify } from 'node:util';

import express, { type Request, type RequestHandler, type Response, Router } from 'express';

import type { ServerContext } from '../context';
import { authenticateAccessToken, type AuthenticatedUser } from '../features/accounts/sessions';
import { requireProfile } from '../features/profiles/service';
import { ApiError, parseInput } from './api-error';
import type { Route, RouteContract } from './define-route';

const DEFAULT_MAX_BODY_BYTES = 64 * 1024;

export function createRouter(context: ServerContext, routes: Route[]): Router {
  const router = Router();
  for (const route of routes) {
    const expressPath = route.contract.path.replaceAll(/\{(\w+)\}/g, ':$1');
    router[route.contract.method](expressPath, createRequestHandler(context, route));
  }
  return router;
}

function createRequestHandler(context: ServerContext, route: Route): RequestHandler {
  const { contract } = route;
  const readBody = createBodyReader(contract);

  return async (request, response) => {
    response.locals.operationId = contract.operationId;
    const user = contract.access === 'public' ? null : await authenticateRequest(context, request);
    if (contract.rateLimit) {
      await context.rateLimiter.consumeRequest(contract.rateLimit, user?.id ?? request.ip ?? '');
    }
    const needsProfile = user !== null && contract.access === 'profile';

    const output = await route.handleRequest({
      context,
      user,
      params: contract.params && parseInput(contract.params, request.params, 'path'),
      query: contract.query && parseInput(contract.query, request.query, 'query'),
      headers: contract.headers && parseInput(contract.headers, request.headers, 'headers'),
      body: await readBody(request, response),
      profile: needsProfile ? await requireProfile(context.database, user.id) : null,
      request,
      response,
    });

    if (contract.response) {
      response.json(contract.response.parse(output));
    } else if (!contract.binaryResponseType) {
      response.status(204).end();
    }
  };
}

function authenticateRequest(context: ServerContext, request: Request): Promise<AuthenticatedUser> {
  const accessToken = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  return authenticateAccessToken(context, accessToken ?? '');
}

function createBodyReader({
  body: bodySchema,
  binaryBodyType,
  maxBodyBytes: limit = DEFAULT_MAX_BODY_BYTES,
}: RouteContract): (request: Request, response: Response) => Promise<unknown> {
  const parseBody = promisify(
    binaryBodyType ? express.raw({ type: binaryBodyType, limit }) : express.json({ limit }),
  );

  return async (request, response) => {
    await parseBody(request, response);
    if (binaryBodyType && !Buffer.isBuffer(request.body)) {
      throw new ApiError(400, 'invalidInput', `body: expected content of type ${binaryBodyType}`);
    }
    return bodySchema ? parseInput(bodySchema, request.body, 'body') : request.body;
  };
}
