import type { PostKind } from '@afterglow/contract/posts';

export type ComposerParams = {
  CreateMenu: undefined;
  /** `failedUploadId` reopens that outbox item for editing. */
  Composer: { kind: PostKind; failedUploadId?: string };
};
