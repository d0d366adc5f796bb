import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createQueryClient } from '@/api/queries/queryClient';
import type { Services } from '@/appServices';
import { OverlayProvider } from '@/components/base/overlay/OverlayProvider';
import { PreferencesProvider } from '@/components/base/PreferencesProvider';
import { ToastTimer } from '@/components/base/Toast';
import { ErrorBoundary } from '@/components/state/ErrorBoundary';
import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { useReminderSync } from '@/hooks/useReminderSync';
import { ServicesContext } from '@/hooks/useServices';
import { StoresContext } from '@/hooks/useStores';
import { RootNavigator } from '@/navigation/RootNavigator';
import { createStores } from '@/store/createStores';
import { FONT_FILES } from '@/theme/fontFiles';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  const [stores] = useState(() => createStores(services));
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <StoresContext value={stores}>
            <QueryClientProvider client={queryClient}>
              <PreferencesProvider>
                <AppContent />
              </PreferencesProvider>
            </QueryClientProvider>
          </StoresContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Keeps the splash screen up until the fonts and the stored data have been read. */
function AppContent(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...Ionicons.font });
  const hasLaunched = useAppLifecycle();
  const isReady = hasLaunched && (areFontsLoaded || fontError !== null);
  useReminderSync();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ErrorBoundary>
      <OverlayProvider>
        <RootNavigator />
      </OverlayProvider>
      <ToastTimer />
    </ErrorBoundary>
  );
}
