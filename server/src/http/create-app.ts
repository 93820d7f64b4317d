import compression from 'compression';
import cors from 'cors';
import express, { type Express, type Request, type RequestHandler, type Response } from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';

import type { ServerContext } from '../context';
import { type Logger, serializeError } from '../logger';
import { ApiError } from './api-error';
import { createRouter } from './create-router';
import type { Route } from './define-route';
import { createErrorHandler } from './handle-error';

export function createApp(context: ServerContext, routes: Route[]): Express {
  const { config, logger } = context;
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.set('etag', false);

  app.use(createRequestLogger(logger));
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(cors({ origin: config.corsOrigin ?? false }));
  app.use(compression());
  app.use((_request, response, next) => {
    // The phone's HTTP cache would otherwise keep user data after the account is deleted.
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(createRouter(context, routes));
  app.use(() => {
    throw new ApiError(404, 'notFound', 'No operation matches this method and path.');
  });
  app.use(createErrorHandler(logger));
  return app;
}

/** Logs the operation instead of the URL and headers, which can hold user text and tokens. */
function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({ id: request.id, method: request.method }),
      res: (response: Response) => ({
        statusCode: response.statusCode,
        operationId: response.locals.operationId,
      }),
      err: serializeError,
    },
  });
}
