import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { useSnackbarStore } from '@/stores/snackbar';
import { GUTTER, RADII } from '@/theme/tokens';
import { createStylesHook } from '@/theme/usePalette';

const VISIBLE_MS = 5000;
/** Clears the tab bar and a pinned button with its caption. */
const BOTTOM_OFFSET = 108;

export function SnackbarHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const message = useSnackbarStore((state) => state.message);

  useEffect(() => {
    if (!message) return undefined;
    const timer = setTimeout(() => useSnackbarStore.setState({ message: null }), VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <View aria-live="polite" style={[styles.region, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      {message && (
        <View style={styles.snackbar}>
          <AppText variant="label" color="page">
            {message.text}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  region: { position: 'absolute', left: GUTTER, right: GUTTER, alignItems: 'center', pointerEvents: 'none' },
  snackbar: {
    maxWidth: '100%',
    paddingVertical: 12,
    paddingHorizontal: 16,
    borderRadius: RADII.control,
    backgroundColor: palette.ink,
    boxShadow: '0 4px 8px rgba(0, 0, 0, 0.2)',
  },
}));
