import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/theme/tokens';

export type TouchableProps = Omit<PressableProps, 'style' | 'children'> & {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of every tappable thing: thumb-high, and dimmed while pressed. */
export function Touchable({ style, role = 'button', ...props }: TouchableProps): ReactNode {
  return <Pressable role={role} style={({ pressed }) => [styles.base, style, pressed && styles.pressed]} {...props} />;
}

const styles = StyleSheet.create({
  base: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
});
