import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWideWindow } from '@/hooks/useIsWideWindow';
import { usePrefersReducedMotion } from '@/hooks/usePrefersReducedMotion';
import { useLocale } from '@/i18n/useLocale';
import { GUTTER, RADII } from '@/theme/tokens';
import { createStylesHook } from '@/theme/usePalette';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

type Props = {
  /** A sheet rises from the bottom edge, except in a wide window. */
  kind: 'dialog' | 'sheet';
  title: string;
  /** Called for the close button, the scrim, Escape and Android's back button. */
  onClose: () => void;
  /** Hides the overlay while it is still mounted, so that iOS can call `onHidden` when it is gone. */
  isHidden?: boolean;
  onHidden?: () => void;
  footer?: ReactNode;
  children: ReactNode;
};

/** The one dialog and sheet. It is open while mounted. */
export function Overlay({ kind, title, onClose, isHidden = false, onHidden, footer, children }: Props): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAtBottom = !useIsWideWindow() && kind === 'sheet';
  const animationType = usePrefersReducedMotion() ? 'none' : 'fade';

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={animationType}
      aria-label={title}
      visible={!isHidden}
      onDismiss={onHidden}
      onRequestClose={onClose}
    >
      <View
        style={[StyleSheet.absoluteFill, styles.scrim]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.frame,
          isAtBottom ? styles.bottomFrame : styles.centeredFrame,
          { paddingTop: insets.top + GUTTER },
        ]}
      >
        <View
          style={[
            styles.panel,
            isAtBottom
              ? [styles.sheet, { paddingBottom: insets.bottom + GUTTER }]
              : { marginBottom: insets.bottom + GUTTER },
          ]}
        >
          <Row style={styles.section}>
            <AppText variant="heading" headingLevel={2} fillsRow>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={[styles.section, styles.body]}
          >
            {children}
          </ScrollView>
          {footer && <Column style={styles.section}>{footer}</Column>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook((palette) => ({
  scrim: { backgroundColor: palette.scrim },
  frame: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  bottomFrame: { justifyContent: 'flex-end' },
  centeredFrame: { justifyContent: 'center', paddingHorizontal: 12 },
  panel: {
    width: '100%',
    maxWidth: 480,
    flexShrink: 1,
    gap: 8,
    paddingTop: 12,
    paddingBottom: GUTTER,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: palette.overlayOutline,
    backgroundColor: palette.page,
  },
  sheet: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0, borderBottomWidth: 0 },
  section: { paddingHorizontal: GUTTER },
  scroller: { flexGrow: 0 },
  body: { gap: 12, paddingVertical: 4 },
}));
