import type { MediaFailureCode } from '@afterglow/contract/media';
import { defineDomainEvent } from '../../events';

export const mediaReadyEvent = defineDomainEvent<{ mediaId: string }>('media.ready');

export const mediaFailedEvent = defineDomainEvent<{ mediaId: string; errorCode: MediaFailureCode }>(
  'media.failed',
);
