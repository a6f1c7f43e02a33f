export * from './links';
export * from './rootNavigation';
export type * from './routes';
export * from './useAppNavigation';
