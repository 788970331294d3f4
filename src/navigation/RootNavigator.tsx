import type { NavigationState } from '@react-navigation/native';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import { useSetAtom } from 'jotai';
import { useRef } from 'react';
import { Platform } from 'react-native';
import { screenLayer } from '@/components/navigation/screenLayer';
import { useLayout } from '@/hooks/useLayout';
import { BarcodeScanScreen } from '@/screens/foods/BarcodeScanScreen';
import { EntryEditorScreen } from '@/screens/foods/EntryEditorScreen';
import { FoodDetailScreen } from '@/screens/foods/FoodDetailScreen';
import { FoodEditorScreen } from '@/screens/foods/FoodEditorScreen';
import { FoodSearchScreen } from '@/screens/foods/FoodSearchScreen';
import { AddSavedMealScreen } from '@/screens/meals/AddSavedMealScreen';
import { CookScreen } from '@/screens/meals/CookScreen';
import { LogMealScreen } from '@/screens/meals/LogMealScreen';
import { MealBuilderScreen } from '@/screens/meals/MealBuilderScreen';
import { SaveMealScreen } from '@/screens/meals/SaveMealScreen';
import { DailyGoalsScreen } from '@/screens/profile/DailyGoalsScreen';
import { DailyMealsScreen } from '@/screens/profile/DailyMealsScreen';
import { FoodSourcesScreen } from '@/screens/profile/FoodSourcesScreen';
import { PaywallScreen } from '@/screens/profile/PaywallScreen';
import { SlotEditorScreen } from '@/screens/profile/SlotEditorScreen';
import { SyncStatusScreen } from '@/screens/profile/SyncStatusScreen';
import { CopyEntriesScreen } from '@/screens/today/CopyEntriesScreen';
import { noticeAtom } from '@/store/atoms/prompts';
import { colors } from '@/theme';
import { links } from './links';
import type { Routes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<Routes>();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
};
const AT_TODAY = { routes: [{ name: 'Tabs' }] };
const PAGE_TITLE = {
  formatter: (options?: { title?: string }) =>
    options?.title ? `${options.title} · Gramsmith` : 'Gramsmith',
};

const SCREEN_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  // Without it a browser scrolls the whole page, including the footer.
  cardStyle: { flex: 1 },
  // A browser would lay out a hidden screen again on each return to it.
  ...(Platform.OS === 'web' && { detachPreviousScreen: false }),
};

/** Sheets and dialogs draw their own scrim over the screen beneath. */
const OVERLAID: StackNavigationOptions = {
  presentation: 'transparentModal',
  cardOverlayEnabled: false,
};

export function RootNavigator({ startsAtToday }: { startsAtToday: boolean }) {
  const { isWide } = useLayout();
  const setNotice = useSetAtom(noticeAtom);
  const previousStackIndex = useRef(0);

  /** A confirmation follows the user back through the stack, but not onto a newly opened screen. */
  function dismissNoticeOnPush(state: NavigationState | undefined) {
    const stackIndex = state?.index ?? 0;
    if (stackIndex > previousStackIndex.current)
      setNotice(notice => (notice?.isError ? notice : null));
    previousStackIndex.current = stackIndex;
  }

  return (
    <NavigationContainer
      linking={links}
      onStateChange={dismissNoticeOnPush}
      theme={THEME}
      documentTitle={PAGE_TITLE}
      initialState={startsAtToday ? AT_TODAY : undefined}>
      <Stack.Navigator
        screenLayout={screenLayer}
        screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Group screenOptions={isWide ? OVERLAID : undefined}>
          <Stack.Screen
            name="FoodDetail"
            component={FoodDetailScreen}
            options={{ title: 'Food' }}
          />
          <Stack.Screen
            name="FoodEditor"
            component={FoodEditorScreen}
            options={{ title: 'Food editor' }}
          />
          <Stack.Screen
            name="EntryEditor"
            component={EntryEditorScreen}
            options={{ title: 'Edit entry' }}
          />
          <Stack.Screen
            name="BarcodeScan"
            component={BarcodeScanScreen}
            options={{ title: 'Scan a barcode' }}
          />
          <Stack.Screen
            name="MealBuilder"
            component={MealBuilderScreen}
            options={{ title: 'Meal builder' }}
          />
          <Stack.Screen
            name="Cook"
            component={CookScreen}
            options={{ title: 'Cook' }}
          />
          <Stack.Screen
            name="DailyGoals"
            component={DailyGoalsScreen}
            options={{ title: 'Daily goals' }}
          />
          <Stack.Screen
            name="DailyMeals"
            component={DailyMealsScreen}
            options={{ title: 'Daily meals' }}
          />
          <Stack.Screen
            name="SlotEditor"
            component={SlotEditorScreen}
            options={{ title: 'Daily meal' }}
          />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={{ title: 'Premium' }}
          />
          <Stack.Screen
            name="SyncStatus"
            component={SyncStatusScreen}
            options={{ title: 'Sync' }}
          />
          <Stack.Screen
            name="FoodSources"
            component={FoodSourcesScreen}
            options={{ title: 'Food data' }}
          />
        </Stack.Group>
        <Stack.Group screenOptions={OVERLAID}>
          <Stack.Screen
            name="FoodSearch"
            component={FoodSearchScreen}
            options={{ title: 'Add food' }}
          />
          <Stack.Screen
            name="CopyEntries"
            component={CopyEntriesScreen}
            options={{ title: 'Copy' }}
          />
          <Stack.Screen
            name="SaveMeal"
            component={SaveMealScreen}
            options={{ title: 'Save to My Meals' }}
          />
          <Stack.Screen
            name="AddSavedMeal"
            component={AddSavedMealScreen}
            options={{ title: 'Add saved meal' }}
          />
          <Stack.Screen
            name="LogMeal"
            component={LogMealScreen}
            options={{ title: 'Log a meal' }}
          />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
