export type LiveParams = {
  GoLive: { hubId?: string } | undefined;
  LiveRoom: { sessionId: string };
  LiveList: { state: 'live' | 'scheduled'; hubId?: string; hostId?: string };
};
