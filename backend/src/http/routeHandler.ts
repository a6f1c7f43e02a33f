import type { ParsedRouteInput, Route, RouteResponse } from '@afterglow/contract/core';
import type { Request, Response } from 'express';
import type { SerializedJson } from './serializedJson';

export interface Identity {
  userId: string;
  sessionId: string;
}

type HandlerInput<R extends Route> = ParsedRouteInput<R> &
  (R['access'] extends 'public' ? unknown : Identity) & { request: Request; response: Response };

export interface RouteHandler {
  route: Route;
  handle(input: unknown): Promise<unknown>;
}

/** Binds a contract route to its implementation, which receives authenticated, validated input. */
export function handleRoute<R extends Route>(
  route: R,
  handle: (input: HandlerInput<R>) => Promise<RouteResponse<R> | SerializedJson<RouteResponse<R>>>,
): RouteHandler {
  return { route, handle };
}
