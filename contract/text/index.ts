export * from './entities';
export * from './length';
