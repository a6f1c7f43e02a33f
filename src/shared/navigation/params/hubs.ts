export type HubsParams = {
  HubChat: { hubId: string; messageId?: string };
  HubInfo: { hubId: string };
};
