import { z } from 'zod';
import { defineRoute, timestampSchema } from '../core';

const serverConfigSchema = z.object({
  publicUrl: z.string(),
  operator: z.object({ name: z.string(), contactEmail: z.string() }),
  /** An optional service that the operator has not configured is false. */
  services: z.object({
    appleSignIn: z.boolean(),
    googleSignIn: z.boolean(),
    coinPurchases: z.boolean(),
    companion: z.boolean(),
    push: z.boolean(),
  }),
  serverTime: timestampSchema,
});
export type ServerConfig = z.output<typeof serverConfigSchema>;

export const systemRoutes = {
  getHealth: defineRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that the server can reach its database',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  }),
  getConfig: defineRoute({
    method: 'get',
    path: '/config',
    summary: 'Get the operator details and the enabled services',
    access: 'public',
    response: serverConfigSchema,
  }),
  getOpenApiDocument: defineRoute({
    method: 'get',
    path: '/openapi.json',
    summary: 'Get the OpenAPI document',
    access: 'public',
    response: z.object({ openapi: z.string() }),
  }),
};
