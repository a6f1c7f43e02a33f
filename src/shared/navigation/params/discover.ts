export type DiscoverParams = Record<never, never>;
