export { readBearerToken } from './bearerToken';
export { createHttpApp } from './httpApp';
export { drainHttpServer, listenHttp } from './httpServer';
export { handleRoute, type Identity, type RouteHandler } from './routeHandler';
export { SerializedJson } from './serializedJson';
export type { Authenticators } from './contractRouter';
