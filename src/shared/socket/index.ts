export * from './socketClient';
export type * from './types';
export * from './useChannel';
