export type { KeyValueStorage } from './accountStorage';
export * from './session';
export * from './sessionStore';
