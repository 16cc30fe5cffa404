import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import { interceptBrowserBack } from '@/services/browserHistory';

/** While active, every way back calls `onAttempt` instead, with a function that leaves after all. */
export function useLeaveInterception(isActive: boolean, onAttempt: (leaveScreen: () => void) => void): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  usePreventRemove(isActive, ({ data }) => onAttempt(() => navigation.dispatch(data.action)));
  useEffect(
    () => (isActive && isFocused ? interceptBrowserBack(() => onAttempt(() => window.history.back())) : undefined),
    [isActive, isFocused, onAttempt],
  );
}
