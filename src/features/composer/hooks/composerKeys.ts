import type { QueryKey } from '@tanstack/react-query';

export const composerKeys = {
  suggestions: (query: string | null): QueryKey => ['composer', 'suggestions', query],
  videoFrame: (uri: string | null, positionSec: number): QueryKey => [
    'composer',
    'videoFrame',
    uri,
    positionSec,
  ],
};
