import {
  useNavigation,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type {
  StackNavigationProp,
  StackScreenProps,
} from '@react-navigation/stack';
import type { Cap } from '@domain/caps';
import type { Destination } from '@domain/dayLog';
import type { Day } from '@domain/days';

// Parameters are plain strings, because in a browser they are the address.

export interface PlaceParams {
  day?: Day;
  slotId?: string;
}

/** Where a chosen food goes: into the meal being built, or else onto a day. */
export interface AddParams extends PlaceParams {
  mealId?: string;
}

export type TabRoutes = {
  /** Without a day it follows the date. */
  Today: { day?: Day } | undefined;
  MyMeals: undefined;
  Profile: undefined;
};

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  FoodSearch: AddParams | undefined;
  BarcodeScan: AddParams | undefined;
  FoodDetail: AddParams & { foodId: string; typed?: string };
  FoodEditor:
    | (AddParams & { foodId?: string; name?: string; barcode?: string })
    | undefined;
  EntryEditor: { day: Day; entryId: string };
  CopyEntries: (PlaceParams & { scope?: 'day' }) | undefined;
  SaveMeal: PlaceParams | undefined;
  AddSavedMeal: PlaceParams | undefined;
  LogMeal: PlaceParams & { mealId: string; from?: 'builder' };
  MealBuilder: { mealId: string };
  Cook: { mealId: string };
  DailyGoals: undefined;
  DailyMeals: undefined;
  SlotEditor: { slotId?: string } | undefined;
  Paywall: { limit?: Cap | 'history' } | undefined;
  SyncStatus: undefined;
  FoodSources: undefined;
};

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<
  Routes,
  Name
>;
export type TabRoute<Name extends keyof TabRoutes> = RouteProp<TabRoutes, Name>;
export type AppNavigation = StackNavigationProp<Routes>;

export const useAppNavigation = () => useNavigation<AppNavigation>();

export const placeParams = ({ day, slotId }: Destination): PlaceParams => ({
  day,
  slotId: slotId ?? undefined,
});

export const addParams = (params: AddParams = {}): AddParams => ({
  day: params.day,
  slotId: params.slotId,
  mealId: params.mealId,
});
