import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

/** Keeps the display on. A browser may refuse, which only means that it dims as usual. */
export function useScreenAwake(isActive: boolean): void {
  useEffect(() => {
    if (!isActive) return undefined;
    const activation = activateKeepAwakeAsync().catch(() => null);
    return () => void activation.then(() => deactivateKeepAwake()).catch(() => null);
  }, [isActive]);
}
