import type { ReactNode } from 'react';

export type Tab = 'today' | 'lists' | 'quran' | 'prayer' | 'settings';

export interface RouteDefinition {
  /** The tab in which a link opens the screen. `navigate` opens it in the current tab. */
  tab: Tab;
  path: string;
  /** Converts link parameters, which arrive as unchecked strings. */
  parse?: Record<string, (value: string) => unknown>;
  /** Hides the tab bar and the countdown strip. */
  isFullScreen?: boolean;
  /** A getter, so that Metro's inline requires evaluate the screen's module on first use. */
  getComponent: () => (props: never) => ReactNode;
}

export type RouteDefinitions = Record<string, RouteDefinition>;
