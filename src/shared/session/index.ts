export type { AccountStorage } from './accountStorage';
export * from './session';
export * from './sessionStore';
