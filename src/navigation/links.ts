import type { LinkingOptions } from '@react-navigation/native';
import type { Routes } from './routes';

/** These stay clear of the API's paths, which share the web app's address. */
export const links: LinkingOptions<Routes> = {
  prefixes: ['gramsmith://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Today: '', MyMeals: 'meals', Profile: 'profile' } },
      FoodSearch: 'add',
      BarcodeScan: 'scan',
      FoodDetail: 'food/:foodId',
      FoodEditor: 'food-editor',
      EntryEditor: 'entry/:day/:entryId',
      CopyEntries: 'copy',
      SaveMeal: 'save-meal',
      AddSavedMeal: 'add-meal',
      LogMeal: 'meal/:mealId/log',
      Cook: 'meal/:mealId/cook',
      MealBuilder: 'meal/:mealId',
      DailyGoals: 'profile/goals',
      DailyMeals: 'profile/daily-meals',
      SlotEditor: 'profile/daily-meal',
      SyncStatus: 'profile/sync',
      FoodSources: 'profile/food-data',
      Paywall: 'premium',
    },
  },
};
