export type LiveParams = {
  GoLive: { hubId?: string } | undefined;
  LiveRoom: { sessionId: string };
};
