// Derives the OpenAPI document from the endpoint declarations.
import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import type { Endpoint } from '@evenfare/shared/contract/endpoint';
import { endpoints } from '@evenfare/shared/contract/endpoints';
import { errorBodySchema } from '@evenfare/shared/contract/errors';
import {
  clientFrameSchema,
  serverFrameSchema,
} from '@evenfare/shared/contract/socket';
import type { z } from 'zod';

function describeJson(schema: z.ZodType) {
  return { 'application/json': { schema } };
}

function describeEndpoint(
  operationId: string,
  endpoint: Endpoint
): RouteConfig {
  const {
    method,
    summary,
    access,
    params,
    query,
    headers,
    body,
    response,
    contentType,
  } = endpoint;
  return {
    operationId,
    method,
    summary,
    path: endpoint.path.replace(/:(\w+)/g, '{$1}'),
    tags: [access],
    security: access === 'public' ? [] : [{ [access]: [] }],
    request: {
      params,
      query,
      headers,
      body: body && { content: describeJson(body) },
    },
    responses: {
      [endpoint.status]: {
        description: 'Success',
        content: contentType
          ? { [contentType]: { schema: {} } }
          : response && describeJson(response),
      },
      default: { description: 'Error', content: describeJson(errorBodySchema) },
    },
  };
}

export function buildOpenApiDocument() {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'rider', {
    type: 'http',
    scheme: 'bearer',
    description: 'The session token from POST /auth/signin',
  });
  registry.registerComponent('securitySchemes', 'ops', {
    type: 'http',
    scheme: 'bearer',
    description: 'OPS_API_KEY',
  });
  for (const [operationId, endpoint] of Object.entries(endpoints)) {
    registry.registerPath(describeEndpoint(operationId, endpoint));
  }
  return new OpenApiGeneratorV31([
    ...registry.definitions,
    clientFrameSchema.meta({ id: 'ClientFrame' }),
    serverFrameSchema.meta({ id: 'ServerFrame' }),
  ]).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Evenfare', version: '1.0.0' },
  });
}
