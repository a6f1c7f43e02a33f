import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  type NavigationAction,
} from '@react-navigation/native';
import { parseLink } from './links';
import type { Destination, RouteParams, TabName } from './routes';

export const navigationRef = createNavigationContainerRef<RouteParams>();

let deferredAction: NavigationAction | null = null;

/** Dispatches the deferred action, if the member navigator is mounted. */
export function flushDeferredNavigation(): void {
  const isMemberNavigatorReady =
    navigationRef.isReady() && navigationRef.getRootState()?.routeNames.includes('Tabs');
  if (!deferredAction || !isMemberNavigatorReady) return;
  const action = deferredAction;
  deferredAction = null;
  navigationRef.dispatch(action);
}

function dispatchAsMember(action: NavigationAction): void {
  deferredAction = action;
  flushDeferredNavigation();
}

/** Opens a member screen from outside a screen. Before sign-in, it opens after sign-in. */
export function navigate(...[name, params]: Destination): void {
  dispatchAsMember(CommonActions.navigate(name, params));
}

/** Closes every pushed screen and selects a tab. */
export function navigateToTab(tabName: TabName): void {
  dispatchAsMember(StackActions.popTo('Tabs', { screen: tabName }));
}

/** Opens a shared link. Returns false for any other URL. */
export function openLink(url: string): boolean {
  const destination = parseLink(url);
  if (!destination) return false;
  const [name, params] = destination;
  dispatchAsMember(StackActions.push(name, params));
  return true;
}
