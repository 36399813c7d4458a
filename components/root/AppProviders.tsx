import { useFonts } from 'expo-font';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { IconSet } from '@/components/ui/Icon';
import { PlatformViewsContext, type PlatformViews } from '@/context/platformViews';
import { ServicesContext, useServices } from '@/context/services';
import { useSettings } from '@/hooks/queries/useStoredData';
import { useStartup } from '@/hooks/root/useStartup';
import type { PlatformServices } from '@/operations/services';
import { FONT_FAMILIES } from '@/theme/typography';

import { DatabaseFailureScreen } from './DatabaseFailureScreen';
import { PreferencesProvider } from './PreferencesProvider';
import { RenderErrorBoundary } from './RenderErrorBoundary';

const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: require('@/assets/fonts/Figtree-Regular.ttf'),
  [FONT_FAMILIES.semibold]: require('@/assets/fonts/Figtree-SemiBold.ttf'),
  [FONT_FAMILIES.bold]: require('@/assets/fonts/Figtree-Bold.ttf'),
  ...IconSet.font,
};

export interface AppProvidersProps extends PropsWithChildren {
  services: PlatformServices;
  views: PlatformViews;
}

/** Opens the database and loads the fonts behind the splash screen, and then provides both to `children`. */
export function AppProviders({
  services: platformServices,
  views,
  children,
}: AppProvidersProps): ReactElement | null {
  const { device, logError } = platformServices;
  const { startup, retryStartup } = useStartup(platformServices);
  // If a font fails to load, the system font takes its place.
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = startup.status !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) device.hideSplashScreen();
  }, [isReady, device]);

  useEffect(() => {
    if (fontError) logError(fontError);
  }, [fontError, logError]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          {/* The failure screens cannot rely on the database, so they follow the phone's preferences. */}
          <PreferencesProvider device={device} language="system" appearance="system">
            {startup.status === 'ready' ? (
              <RenderErrorBoundary onError={logError}>
                <ServicesContext value={startup.services}>
                  <PlatformViewsContext value={views}>
                    <StoredPreferencesProvider>{children}</StoredPreferencesProvider>
                  </PlatformViewsContext>
                </ServicesContext>
              </RenderErrorBoundary>
            ) : (
              <DatabaseFailureScreen services={platformServices} onRetry={retryStartup} />
            )}
          </PreferencesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function StoredPreferencesProvider({ children }: PropsWithChildren): ReactElement {
  const { device } = useServices();
  const { language, appearance } = useSettings();
  useEffect(() => device.setAppearance(appearance), [device, appearance]);
  return (
    <PreferencesProvider device={device} language={language} appearance={appearance}>
      {children}
    </PreferencesProvider>
  );
}
