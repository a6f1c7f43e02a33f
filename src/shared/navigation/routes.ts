import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AccountsParams } from './params/accounts';
import type { ChatParams } from './params/chat';
import type { CoinsParams } from './params/coins';
import type { CompanionParams } from './params/companion';
import type { ComposerParams } from './params/composer';
import type { DiscoverParams } from './params/discover';
import type { HomeParams } from './params/home';
import type { HubsParams } from './params/hubs';
import type { LiveParams } from './params/live';
import type { MediaParams } from './params/media';
import type { ModerationParams } from './params/moderation';
import type { NotificationsParams } from './params/notifications';
import type { PeopleParams } from './params/people';
import type { PostsParams } from './params/posts';
import type { ProfileParams } from './params/profile';
import type { SettingsParams } from './params/settings';
import type { StoriesParams } from './params/stories';

export type TabName = 'Home' | 'Discover' | 'Hubs' | 'Profile';
export type TabParams = Record<TabName, undefined>;

export type RouteParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & MediaParams &
  AccountsParams &
  PeopleParams &
  CoinsParams &
  LiveParams &
  ChatParams &
  HubsParams &
  ComposerParams &
  PostsParams &
  StoriesParams &
  NotificationsParams &
  CompanionParams &
  ModerationParams &
  ProfileParams &
  DiscoverParams &
  HomeParams &
  SettingsParams;

export type RouteName = keyof RouteParams;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;
export type AppNavigation = NativeStackNavigationProp<RouteParams>;

/** A route name followed by its params. */
export type Destination = {
  [Name in RouteName]: undefined extends RouteParams[Name]
    ? [name: Name, params?: RouteParams[Name]]
    : [name: Name, params: RouteParams[Name]];
}[RouteName];
