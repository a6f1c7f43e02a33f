import type { AppFeature } from '#shared/feature';
import { LiveBar } from './components/LiveBar';
import { RoomAudio } from './components/RoomAudio';
import { GoLiveScreen } from './screens/GoLiveScreen';
import { LiveListScreen } from './screens/LiveListScreen';
import { LiveRoomScreen } from './screens/LiveRoomScreen';

export { HubLiveBanner } from './components/lists/HubLiveBanner';
export { HostLives, HubLives, ScheduledLives } from './components/lists/LiveSections';
export { RunningLives } from './components/lists/RunningLives';
export { listRoomCommenterIds, removeRoomCommentsOf } from './services/activeRoom';
export { liveKeys } from './services/liveCache';

export const liveFeature: AppFeature = {
  screens: {
    GoLive: { getComponent: () => GoLiveScreen, presentation: 'modal' },
    LiveRoom: { getComponent: () => LiveRoomScreen, presentation: 'fullScreen' },
    LiveList: { getComponent: () => LiveListScreen },
  },
  BottomBar: LiveBar,
  Runtime: RoomAudio,
};
