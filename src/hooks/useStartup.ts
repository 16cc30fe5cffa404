import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { watchConnectivity } from '@/api/connectivity';
import { connectRealtime } from '@/api/realtime';
import { restoreStoredState, watchSession } from '@/api/sessionLifecycle';
import { stopClock } from '@/stores/clock';
import { useSessionStore } from '@/stores/session';

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, SpaceGrotesk_700Bold, ...Ionicons.font };

void SplashScreen.preventAutoHideAsync();

/** Loads fonts and stored state, and runs the app's background work. Returns true once screens can show. */
export function useStartup(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [isRestored, setIsRestored] = useState(false);
  const token = useSessionStore((state) => state.session?.token);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void restoreStoredState().then(() => setIsRestored(true));
    return stopClock;
  }, []);
  useEffect(() => (isRestored ? watchSession() : undefined), [isRestored]);
  useEffect(() => (isRestored ? watchConnectivity() : undefined), [isRestored]);
  useEffect(() => (isRestored && token ? connectRealtime(token) : undefined), [isRestored, token]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
