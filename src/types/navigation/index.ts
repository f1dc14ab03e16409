import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AboutParamList } from './about';
import type { AccountParamList } from './account';
import type { GamesParamList } from './games';
import type { JournalParamList } from './journal';
import type { LiveParamList } from './live';
import type { MediaParamList } from './media';
import type { PlayersParamList } from './players';
import type { ShareParamList } from './share';
import type { SyncParamList } from './sync';
import type { TransferParamList } from './transfer';

/** Every screen of a signed-in account, except the tab roots. */
export type FeatureParamList = AboutParamList &
  AccountParamList &
  GamesParamList &
  JournalParamList &
  LiveParamList &
  MediaParamList &
  PlayersParamList &
  ShareParamList &
  SyncParamList &
  TransferParamList;

export type TabRootName = 'Players' | 'Games' | 'Journal' | 'Media' | 'Account';
export type TabName = `${TabRootName}Tab`;

export type TabStackParamList = FeatureParamList & Record<TabRootName, undefined>;
export type TabParamList = Record<TabName, NavigatorScreenParams<TabStackParamList> | undefined>;
export type MainStackParamList = FeatureParamList & { Tabs: NavigatorScreenParams<TabParamList> | undefined };

/** What a screen can navigate to: its own stack handles the action, or passes it up to the main stack. */
type AppParamList = MainStackParamList & TabStackParamList;
export type AppNavigation = NativeStackNavigationProp<AppParamList>;
export type ScreenProps<Name extends keyof AppParamList> = NativeStackScreenProps<AppParamList, Name>;
