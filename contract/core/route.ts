import type { z } from 'zod';

/**
 * - `public`: no credentials.
 * - `account`: any valid session, including before onboarding, while suspended and after deletion.
 * - `member`: the session of an active account that finished onboarding.
 * - `staff`: a console cookie. Bearer tokens are ignored.
 */
export type AccessLevel = 'public' | 'account' | 'member' | 'staff';

export const STAFF_COOKIE_NAME = 'afterglow_staff';

export interface Route {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Express syntax, for example `/posts/:id`. */
  path: string;
  summary: string;
  access: AccessLevel;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** A route without a response schema replies 204. */
  response?: z.ZodType;
  /** Applies the stricter per-IP limit for routes that send or check credentials. */
  rateLimit?: 'signIn';
}

export function defineRoute<const Definition extends Route>(route: Definition): Definition {
  return route;
}

type RequestPart = 'params' | 'query' | 'body';

/** The request as a client writes it. */
export type RouteInput<R extends Route> = {
  [Part in Extract<keyof R, RequestPart>]: z.input<R[Part]>;
};

/** The request after validation and normalization. */
export type ParsedRouteInput<R extends Route> = {
  [Part in Extract<keyof R, RequestPart>]: z.output<R[Part]>;
};

export type RouteResponse<R extends Route> = R extends { response: infer Schema }
  ? z.output<Schema>
  : void;

export function buildRoutePath(route: Route, params: Record<string, unknown> = {}): string {
  return route.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(String(params[name])),
  );
}
