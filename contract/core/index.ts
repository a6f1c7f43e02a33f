export * from './errors';
export * from './interests';
export * from './route';
export * from './schemas';
