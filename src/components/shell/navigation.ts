import { router, type Href } from 'expo-router';
import type { ViewStyle } from 'react-native';

import { useSessionStore } from '@/stores/session';
import { usePalette } from '@/theme/usePalette';
import type { Role } from '@contract/vocabulary';

const HOME_PATHS: Record<Role, Href> = {
  student: '/',
  parent: '/',
  staff: '/',
  counter: '/counter',
  manager: '/menus',
};

export function goHome(): void {
  const role = useSessionStore.getState().session?.role;
  router.dismissTo(role ? HOME_PATHS[role] : '/sign-in');
}

/** A screen opened by a link or a reload may have nothing to go back to. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else goHome();
}

type SceneOptions = { headerShown: boolean; contentStyle: ViewStyle; sceneStyle: ViewStyle };

/** For stacks and tabs: every screen draws its own top bar. */
export function useSceneOptions(): SceneOptions {
  const style = { backgroundColor: usePalette().page };
  return { headerShown: false, contentStyle: style, sceneStyle: style };
}
