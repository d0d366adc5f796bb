import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '@/hooks/useServices';
import { useDatasetStore } from '@/hooks/useStores';
import { DayScreen } from '@/screens/calendar/DayScreen';
import { CompareScreen } from '@/screens/compare/CompareScreen';
import { DeleteAllScreen } from '@/screens/data/DeleteAllScreen';
import { ImportBackupScreen } from '@/screens/data/ImportBackupScreen';
import { StorageErrorScreen } from '@/screens/data/StorageErrorScreen';
import { DocumentScreen } from '@/screens/documents/DocumentScreen';
import { LicencesScreen } from '@/screens/documents/LicencesScreen';
import { HistoryEditScreen } from '@/screens/historyEdit/HistoryEditScreen';
import { LabelCheckScreen } from '@/screens/ingredients/LabelCheckScreen';
import { RuleDetailScreen } from '@/screens/ingredients/RuleDetailScreen';
import { PatternsScreen } from '@/screens/patterns/PatternsScreen';
import { PaywallScreen } from '@/screens/paywall/PaywallScreen';
import { ProductDetailScreen } from '@/screens/productDetail/ProductDetailScreen';
import { ProductEditScreen } from '@/screens/productEdit/ProductEditScreen';
import { ReviewEditScreen } from '@/screens/reviewEdit/ReviewEditScreen';
import { RuleEditScreen } from '@/screens/ruleEdit/RuleEditScreen';
import { SkinTendencyScreen } from '@/screens/skinTendency/SkinTendencyScreen';
import { TRANSITION_MS, useTheme } from '@/theme';

import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

export function RootNavigator(): ReactElement {
  const { notifications } = useServices();
  const { isDark, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const hasData = useDatasetStore((state) => state.status === 'ready');
  const navigationRef = useNavigationContainerRef();
  const [isNavigationReady, setIsNavigationReady] = useState(false);

  useEffect(() => {
    if (!isNavigationReady || !hasData) return;
    return notifications.subscribeToTaps((productId) =>
      navigationRef.navigate('ProductDetail', { productId }),
    );
  }, [hasData, isNavigationReady, navigationRef, notifications]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={isDark ? DarkTheme : DefaultTheme}
      onReady={() => setIsNavigationReady(true)}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
          contentStyle: { backgroundColor: colors.background },
        }}
      >
        {hasData ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="ProductDetail" component={ProductDetailScreen} />
            <Stack.Screen name="ProductEdit" component={ProductEditScreen} />
            <Stack.Screen name="HistoryEdit" component={HistoryEditScreen} />
            <Stack.Screen
              name="ReviewEdit"
              component={ReviewEditScreen}
              // On iOS, the swipe back from anywhere would compete with the sliders.
              options={{ fullScreenGestureEnabled: false }}
            />
            <Stack.Screen name="Day" component={DayScreen} />
            <Stack.Screen name="Compare" component={CompareScreen} />
            <Stack.Screen name="Patterns" component={PatternsScreen} />
            <Stack.Screen name="SkinTendency" component={SkinTendencyScreen} />
            <Stack.Screen name="RuleDetail" component={RuleDetailScreen} />
            <Stack.Screen name="RuleEdit" component={RuleEditScreen} />
            <Stack.Screen name="LabelCheck" component={LabelCheckScreen} />
            <Stack.Screen
              name="Paywall"
              component={PaywallScreen}
              options={{
                animation: isMotionReduced ? 'none' : 'slide_from_bottom',
                animationDuration: TRANSITION_MS,
              }}
            />
            <Stack.Screen name="Document" component={DocumentScreen} />
            <Stack.Screen name="Licences" component={LicencesScreen} />
          </>
        ) : (
          <Stack.Screen name="StorageError" component={StorageErrorScreen} />
        )}
        {/* The key closes these screens once they have replaced unreadable data. */}
        <Stack.Group navigationKey={String(hasData)}>
          <Stack.Screen name="ImportBackup" component={ImportBackupScreen} />
          <Stack.Screen name="DeleteAll" component={DeleteAllScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
