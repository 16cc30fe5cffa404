import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const useMotionStore = create<{ isReduced: boolean }>((setState) => {
  const setIsReduced = (isReduced: boolean): void => setState({ isReduced });
  void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
  AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
  return { isReduced: false };
});

export function usePrefersReducedMotion(): boolean {
  return useMotionStore((state) => state.isReduced);
}
