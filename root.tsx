import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { FONTS, ThemeProvider } from './components/ui/theme';
import { AppContext } from './stores/context';
import { createApp } from './stores/create-app';
import type { Services } from './types/services';

void SplashScreen.preventAutoHideAsync();

const routes = require.context('./app');

export function Root({ services }: { services: Services }): ReactNode {
  const [app] = useState(() => createApp(services));
  const [areFontsLoaded, fontError] = useFonts({
    [FONTS.regular]: Inter_400Regular,
    [FONTS.semibold]: Inter_600SemiBold,
  });
  const isLoading = useStore(app.store, ({ phase }) => phase === 'loading');
  const isReady = !isLoading && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void app.actions.launch();
    const unsubscribeBilling = app.services.billing.onChange(() => void app.actions.refreshPro());
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void app.actions.resume();
    });
    return () => {
      unsubscribeBilling();
      subscription.remove();
    };
  }, [app]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <AppContext value={app}>
      <ThemeProvider>{isReady && <ExpoRoot context={routes} />}</ThemeProvider>
    </AppContext>
  );
}
