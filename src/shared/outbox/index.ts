export * from './outbox';
export { MAX_RETRY_COUNT, PermanentSendError } from './retryPolicy';
export * from './types';
export * from './useOutboxItems';
