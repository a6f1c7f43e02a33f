export * from './apiClient';
export * from './appApi';
export * from './backoff';
export * from './errors';
export * from './mediaUrls';
