import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { MainTabs } from '@/components/navigation/MainTabs';
import { screenLayer } from '@/components/navigation/screenLayer';
import { useLayout } from '@/hooks/useLayout';
import { MyMealsScreen } from '@/screens/meals/MyMealsScreen';
import { ProfileHomeScreen } from '@/screens/profile/ProfileHomeScreen';
import { TodayScreen } from '@/screens/today/TodayScreen';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const tabBar = (props: BottomTabBarProps) => <MainTabs {...props} />;

export function TabNavigator() {
  const { isWide } = useLayout();
  return (
    <Tab.Navigator
      tabBar={tabBar}
      backBehavior="history"
      screenLayout={screenLayer}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isWide ? 'left' : 'bottom',
      }}>
      <Tab.Screen
        name="Today"
        component={TodayScreen}
        options={{ title: 'Today' }}
      />
      <Tab.Screen
        name="MyMeals"
        component={MyMealsScreen}
        options={{ title: 'My Meals' }}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileHomeScreen}
        options={{ title: 'Profile' }}
      />
    </Tab.Navigator>
  );
}
