import { createContext, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { PALETTES } from './tokens';

export const ThemeNameContext = createContext<keyof typeof PALETTES>('light');

/** Follows the system's theme with one subscription for the whole app. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  return <ThemeNameContext value={useColorScheme() === 'dark' ? 'dark' : 'light'}>{children}</ThemeNameContext>;
}
