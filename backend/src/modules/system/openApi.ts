import { ROUTES } from '@afterglow/contract';
import { errorResponseSchema, STAFF_COOKIE_NAME, type Route } from '@afterglow/contract/core';
import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
  type ZodContentObject,
} from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';

const SECURITY_BY_ACCESS: Record<Route['access'], RouteConfig['security']> = {
  public: [],
  account: [{ sessionToken: [] }],
  member: [{ sessionToken: [] }],
  staff: [{ staffCookie: [] }],
};

function toJsonContent(schema: z.ZodType): ZodContentObject {
  return { 'application/json': { schema } };
}

function toRouteConfig(route: Route): RouteConfig {
  const successResponse: RouteConfig['responses'] = route.response
    ? { 200: { description: 'Success', content: toJsonContent(route.response) } }
    : { 204: { description: 'Success' } };
  return {
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    summary: route.summary,
    security: SECURITY_BY_ACCESS[route.access],
    request: {
      params: route.params,
      query: route.query,
      body: route.body && { required: true, content: toJsonContent(route.body) },
    },
    responses: {
      ...successResponse,
      default: { description: 'Error', content: toJsonContent(errorResponseSchema) },
    },
  };
}

export function buildOpenApiDocument(publicUrl: string): { openapi: string } {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'sessionToken', { type: 'http', scheme: 'bearer' });
  registry.registerComponent('securitySchemes', 'staffCookie', {
    type: 'apiKey',
    in: 'cookie',
    name: STAFF_COOKIE_NAME,
  });
  for (const route of ROUTES) registry.registerPath(toRouteConfig(route));

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Afterglow', version: '1.0.0' },
    servers: [{ url: publicUrl }],
  });
}
