import type { AppFeature } from '#shared/feature';
import { HubsRuntime } from './components/HubsRuntime';
import { useHubUnreadCount } from './hooks/useHubQueries';
import { BrowseHubsScreen } from './screens/BrowseHubsScreen';
import { HubBansScreen } from './screens/HubBansScreen';
import { HubChatScreen } from './screens/HubChatScreen';
import { HubFormScreen } from './screens/HubFormScreen';
import { HubInfoScreen } from './screens/HubInfoScreen';
import { HubsScreen } from './screens/HubsScreen';

export { HubCard } from './components/HubCard';
export { HubTopics } from './components/HubTopics';
export { SuggestedHubs } from './components/SuggestedHubs';
export { hubKeys } from './services/hubCache';

export const hubsFeature: AppFeature = {
  tabs: { Hubs: { getComponent: () => HubsScreen, useBadgeCount: useHubUnreadCount } },
  screens: {
    HubChat: { getComponent: () => HubChatScreen },
    HubInfo: { getComponent: () => HubInfoScreen },
    HubForm: { getComponent: () => HubFormScreen },
    HubBans: { getComponent: () => HubBansScreen },
    BrowseHubs: { getComponent: () => BrowseHubsScreen },
  },
  Runtime: HubsRuntime,
};
