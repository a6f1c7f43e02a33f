export { prependPagedItem, removePagedItems, updatePagedItems } from './pagedData';
export * from './persistedCache';
export * from './queryClient';
export * from './usePagedQuery';
export * from './useServerConfig';
