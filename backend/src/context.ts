import type { Router } from 'express';
import type { Registry } from 'prom-client';
import type { Adapters } from './adapters';
import type { Clock } from './clock';
import type { Settings } from './config';
import type { Database } from './db';
import type { DomainEvents, EventBus } from './events';
import type { RouteHandler } from './http';
import type { JobHandler, Sweep } from './jobs';
import type { Logger } from './logger';
import type { SocketServer } from './socket';

/** The dependencies that every service function receives. */
export interface ServerContext {
  settings: Settings;
  logger: Logger;
  clock: Clock;
  db: Database;
  bus: EventBus;
  events: DomainEvents;
  sockets: SocketServer;
  metrics: Registry;
  adapters: Adapters;
}

/** What a domain adds to the server. Its factory also registers channels and event handlers. */
export interface ServerModule {
  routes?: RouteHandler[];
  /** For endpoints that are not JSON: uploads, files, SDP and HTML pages. */
  routers?: Router[];
  jobs?: JobHandler[];
  sweeps?: Sweep[];
  close?(): Promise<void> | void;
}
