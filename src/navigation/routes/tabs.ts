import type { ComponentType } from 'react';
import type { IconName } from '../../components/ui';
import type { TabName, TabRootName } from '../../types/navigation';

interface TabDefinition {
  rootName: TabRootName;
  path: string;
  labelKey: `tabs.${Lowercase<TabRootName>}`;
  icon: IconName;
  activeIcon: IconName;
  getComponent: () => ComponentType;
}

export const TABS: Record<TabName, TabDefinition> = {
  PlayersTab: {
    rootName: 'Players',
    path: 'players',
    labelKey: 'tabs.players',
    icon: 'people-outline',
    activeIcon: 'people',
    getComponent: () => require('../../screens/players/PlayersScreen').PlayersScreen,
  },
  GamesTab: {
    rootName: 'Games',
    path: 'games',
    labelKey: 'tabs.games',
    icon: 'football-outline',
    activeIcon: 'football',
    getComponent: () => require('../../screens/games/GamesScreen').GamesScreen,
  },
  JournalTab: {
    rootName: 'Journal',
    path: 'journal',
    labelKey: 'tabs.journal',
    icon: 'book-outline',
    activeIcon: 'book',
    getComponent: () => require('../../screens/journal/JournalScreen').JournalScreen,
  },
  MediaTab: {
    rootName: 'Media',
    path: 'media',
    labelKey: 'tabs.media',
    icon: 'images-outline',
    activeIcon: 'images',
    getComponent: () => require('../../screens/media/MediaScreen').MediaScreen,
  },
  AccountTab: {
    rootName: 'Account',
    path: 'account',
    labelKey: 'tabs.account',
    icon: 'person-circle-outline',
    activeIcon: 'person-circle',
    getComponent: () => require('../../screens/account/AccountScreen').AccountScreen,
  },
};

export const TAB_NAMES = Object.keys(TABS) as TabName[];
