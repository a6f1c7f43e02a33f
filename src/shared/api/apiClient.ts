import {
  buildRoutePath,
  type Route,
  type RouteInput,
  type RouteResponse,
} from '@afterglow/contract/core';
import axios from 'axios';
import { ApiError, createApiError, parseErrorResponse, UnreachableError } from './errors';

const DEFAULT_TIMEOUT_MS = 30_000;

interface CallOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

type CallArguments<R extends Route> = keyof RouteInput<R> extends never
  ? [input?: Record<string, never>, options?: CallOptions]
  : [input: RouteInput<R>, options?: CallOptions];

export type CallApi = <R extends Route>(
  route: R,
  ...callArguments: CallArguments<R>
) => Promise<RouteResponse<R>>;

interface RequestParts {
  params?: Record<string, unknown>;
  query?: unknown;
  body?: unknown;
}

export interface ApiClientOptions {
  serverUrl: string;
  getToken: () => string | null;
  /** Receives each error response to a request that was sent with the current token. */
  onAuthenticatedError?: (error: ApiError) => void;
  onReachabilityObserved?: (isReachable: boolean) => void;
}

export interface ApiClient {
  serverUrl: string;
  callApi: CallApi;
  getAuthorizationHeaders: () => Record<string, string>;
}

function buildAuthorizationHeaders(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { serverUrl, getToken, onAuthenticatedError, onReachabilityObserved } = options;
  const http = axios.create({ baseURL: serverUrl, validateStatus: null });

  async function sendRequest(
    route: Route,
    { params, query, body }: RequestParts = {},
    { signal, timeoutMs = DEFAULT_TIMEOUT_MS }: CallOptions = {},
  ): Promise<unknown> {
    const token = route.access === 'public' ? null : getToken();
    const response = await http
      .request<unknown>({
        method: route.method,
        url: buildRoutePath(route, params),
        params: query,
        data: body,
        headers: buildAuthorizationHeaders(token),
        timeout: timeoutMs,
        signal,
      })
      .catch((error: Error) => {
        if (signal?.aborted) throw error;
        onReachabilityObserved?.(false);
        throw new UnreachableError(error.message);
      });

    // A response that outlives its session must not reach the next account.
    if (token !== null && token !== getToken()) throw createApiError('unauthorized');

    const error = response.status < 300 ? null : parseErrorResponse(response.status, response.data);
    onReachabilityObserved?.(!(error instanceof UnreachableError));
    if (token !== null && error instanceof ApiError) onAuthenticatedError?.(error);
    if (error) throw error;
    return route.response ? response.data : undefined;
  }

  return {
    serverUrl,
    callApi: sendRequest as CallApi,
    getAuthorizationHeaders: () => buildAuthorizationHeaders(getToken()),
  };
}
