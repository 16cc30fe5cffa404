import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { ColorName } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

export type Glyph = keyof typeof Ionicons.glyphMap;

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({
  name,
  size = 20,
  color = 'muted',
}: {
  name: Glyph;
  size?: number;
  color?: ColorName;
}): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}
