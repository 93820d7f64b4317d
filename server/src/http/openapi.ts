import type { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiContentObject,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponseObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';

import type { Route, RouteContract } from './define-route';
import { errorSchema } from './schemas';

type SchemasById = Record<string, z.ZodType>;

/** The socket's payloads are components that no HTTP operation uses. */
export function createOpenApiDocument(
  routes: Route[],
  socket: { clientPayloads: SchemasById; serverPayloads: SchemasById },
): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const { contract } of routes) {
    paths[contract.path] = {
      ...paths[contract.path],
      [contract.method]: createOperation(contract),
    };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Offcuff API', version: '1' },
    components: {
      schemas: socket.clientPayloads,
      responses: createResponseComponents(socket.serverPayloads),
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
    },
    paths,
  });
}

/** Under `schemas`, zod-openapi would treat these as input and duplicate their nested components. */
function createResponseComponents(schemas: SchemasById): Record<string, ZodOpenApiResponseObject> {
  return Object.fromEntries(
    Object.entries(schemas).map(([id, schema]) => [
      id,
      { description: schema.description ?? id, content: createContent(schema.meta({ id })) },
    ]),
  );
}

function createOperation(contract: RouteContract): ZodOpenApiOperationObject {
  const { params, query, headers } = contract;
  const requestContent = createContent(contract.body, contract.binaryBodyType);
  return {
    operationId: contract.operationId,
    summary: contract.summary,
    security: contract.access === 'public' ? [] : [{ accessToken: [] }],
    requestParams: {
      ...(params && { path: params }),
      ...(query && { query }),
      ...(headers && { header: headers }),
    },
    requestBody: requestContent && { required: true, content: requestContent },
    responses: createResponses(contract),
  };
}

function createResponses(contract: RouteContract): ZodOpenApiResponsesObject {
  const content = createContent(contract.response, contract.binaryResponseType);
  const errors = { ...contract.errors, default: 'Refusal or failure' };
  const errorResponses = Object.entries(errors).map(([status, description]) => [
    status,
    { description, content: createContent(errorSchema) },
  ]);
  return {
    [content ? 200 : 204]: { description: 'Success', content },
    ...Object.fromEntries(errorResponses),
  };
}

function createContent(
  jsonSchema: z.ZodType | undefined,
  binaryType?: string,
): ZodOpenApiContentObject | undefined {
  if (binaryType) {
    return { [binaryType]: { schema: { type: 'string', format: 'binary' } } };
  }
  return jsonSchema && { 'application/json': { schema: jsonSchema } };
}
