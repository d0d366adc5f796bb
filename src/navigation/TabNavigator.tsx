import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { CalendarScreen } from '@/screens/calendar/CalendarScreen';
import { CollectionScreen } from '@/screens/collection/CollectionScreen';
import { CompatibilityScreen } from '@/screens/compatibility/CompatibilityScreen';
import { IngredientsScreen } from '@/screens/ingredients/IngredientsScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Collection" component={CollectionScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Compatibility" component={CompatibilityScreen} />
      <Tab.Screen name="Ingredients" component={IngredientsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
