import { Router } from 'express';
import type { PushSender } from '../../../backend/src/adapters/pushSender';
import type { Settings } from '../../../backend/src/config';
import type { StandIn } from './standIn';

export function createLocalPush(_settings: Settings): StandIn<PushSender | null> {
  return { adapter: null, createRouter: () => Router() };
}
