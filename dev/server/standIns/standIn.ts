import type { Router } from 'express';
import type { AfterglowServer } from '../../../backend/src/server';

/** A local replacement for an external service. */
export interface StandIn<Adapter> {
  adapter: Adapter;
  /** Mounted at /dev, with JSON bodies already parsed. */
  createRouter(server: AfterglowServer): Router;
}
