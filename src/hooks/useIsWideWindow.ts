import { useWindowDimensions } from 'react-native';

import { WIDE_WINDOW_MIN_WIDTH } from '@/theme/tokens';

export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= WIDE_WINDOW_MIN_WIDTH;
}
