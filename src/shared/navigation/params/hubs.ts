import type { Topic } from '@afterglow/contract/core';
import type { HubFields } from '@afterglow/contract/hubs';

export type HubsParams = {
  HubChat: { hubId: string; messageId?: string };
  /** `isAboveChat` means that going back reaches the hub's chat. */
  HubInfo: { hubId: string; isAboveChat?: boolean };
  /** Creates a hub, or edits `hub`. */
  HubForm: { hub?: HubFields & { id: string } };
  HubBans: { hubId: string };
  BrowseHubs: { topic?: Topic; query?: string };
};
