import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { AccountParams } from './params/account';
import type { GameParams } from './params/game';
import type { LibraryParams } from './params/library';
import type { PlanParams } from './params/plan';
import type { ProgressParams } from './params/progress';
import type { TransferParams } from './params/transfer';
import type { WorkoutParams } from './params/workout';

export type SignedOutParams = {
  Welcome: undefined;
  ResetPassword: { email: string };
};

export type TabParams = {
  Home: undefined;
  Plan: undefined;
  Battles: { section: 'boss' | 'quests' | 'story' } | undefined;
  Progress: undefined;
  Profile: undefined;
};

export type AppParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AccountParams &
  GameParams &
  LibraryParams &
  PlanParams &
  ProgressParams &
  TransferParams &
  WorkoutParams;

export type ScreenProps<Name extends keyof AppParams> = NativeStackScreenProps<AppParams, Name>;
export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  ScreenProps<keyof AppParams>
>;

export type ScreensOf<Params> = {
  [Name in keyof Params & keyof AppParams]: ComponentType<ScreenProps<Name>>;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- the library's way to type useNavigation
  namespace ReactNavigation {
    interface RootParamList extends AppParams, SignedOutParams {}
  }
}
