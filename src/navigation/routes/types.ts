import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export interface RouteDefinition {
  /** The link pattern, such as `game/:gameId`. Params that it does not name go in the query string. */
  path: string;
  /** Converts params that are not strings when a link is opened. */
  parse?: Record<string, (value: string) => unknown>;
  /** `insideTabs` is pushed onto the current tab's stack. `aboveTabs` slides up and covers the tab bar. */
  placement: 'insideTabs' | 'aboveTabs';
  /** Requires the screen's module, so that it is evaluated on first use and not at start-up. */
  getComponent: () => ComponentType;
  options?: NativeStackNavigationOptions;
}

export type RouteTable<ParamList> = Record<keyof ParamList, RouteDefinition>;
