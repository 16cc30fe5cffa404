import { useEffect, useRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import { KEEPS_SCAN_FIELD_FOCUSED } from '@/services/camera';

export type LaneProps = { isActive: boolean; usesCamera: boolean };

/** Returns the focus to the field that a keyboard-type reader types into, whenever `trigger` changes. */
export function useReaderFocus({ isActive, usesCamera }: LaneProps, trigger: unknown): RefObject<TextInput | null> {
  const field = useRef<TextInput>(null);
  useEffect(() => {
    if (isActive && (KEEPS_SCAN_FIELD_FOCUSED || !usesCamera)) field.current?.focus();
  }, [isActive, usesCamera, trigger]);
  return field;
}
