import type { ComponentType } from 'react';
import type { RouteName, ScreenProps, TabName } from '#shared/navigation';
import type { OutboxHandler } from '#shared/outbox';
import type { SessionPhase } from '#shared/session';

/**
 * - `card`: pushed from the side. The only one that shows the features' `BottomBar`.
 * - `modal`: slides up, for a task such as composing.
 * - `fullScreen`: fades in, for reels, stories and rooms.
 * - `sheet`: transparent; the screen renders a Sheet with `useSheetRoute`.
 */
export type Presentation = 'card' | 'modal' | 'fullScreen' | 'sheet';

export interface ScreenDefinition<Name extends RouteName> {
  /** A function, so that Metro's inline requires load the screen's module on first use. */
  getComponent: () => ComponentType<ScreenProps<Name>>;
  /** Defaults to `card`. */
  presentation?: Presentation;
  /** Defaults to `['member']`. */
  phases?: SessionPhase[];
}

export interface TabDefinition {
  getComponent: () => ComponentType;
  useBadgeCount?: () => number;
}

/** What a feature contributes to the app. src/core/features.ts lists them all. */
export interface AppFeature {
  screens?: { [Name in RouteName]?: ScreenDefinition<Name> };
  tabs?: Partial<Record<TabName, TabDefinition>>;
  /** Floats above the tab bar and at the bottom of `card` screens. Remounts on navigation. */
  BottomBar?: ComponentType;
  /** Mounted once, over the navigator, while a member is signed in. */
  Runtime?: ComponentType;
  outboxHandlers?: OutboxHandler[];
}
