import { Router } from 'express';
import type { StoreReceipts } from '../../../backend/src/adapters/storeReceipts';
import type { Settings } from '../../../backend/src/config';
import type { StandIn } from './standIn';

export function createLocalStore(_settings: Settings): StandIn<StoreReceipts | null> {
  return { adapter: null, createRouter: () => Router() };
}
