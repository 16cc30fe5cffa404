import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { useLocale } from '@/i18n/useLocale';
import { CONTENT_MAX_WIDTH, GUTTER, WIDE_CONTENT_MAX_WIDTH } from '@/theme/tokens';

import { goBack } from './navigation';
import { OfflineBanner } from './OfflineBanner';

export type FrameProps = {
  /** A tab's screen has no back button, and the tab bar covers its bottom inset. */
  isTab?: boolean;
  isWide?: boolean;
  /** Replaces the default way back. Null removes the button. */
  onBack?: (() => void) | null;
  /** Pinned at the top, beside the back button. */
  header?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
};

export function getContentStyle(isWide = false): StyleProp<ViewStyle> {
  return [styles.content, isWide && styles.wide];
}

/** Safe areas, keyboard avoidance, the top bar and the offline banner, around content that scrolls itself. */
export function ScreenFrame({ isTab, isWide, onBack = goBack, header, footer, children }: FrameProps): ReactNode {
  const { t } = useLocale();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const backButton = !isTab && onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.frame, { paddingTop: top + 4, paddingLeft: left, paddingRight: right }]}
    >
      <Column style={[getContentStyle(isWide), styles.top]}>
        {(backButton || header) && (
          <Row>
            {backButton}
            <Column fills>{header}</Column>
          </Row>
        )}
        <OfflineBanner />
      </Column>
      <View style={styles.frame}>{children}</View>
      {footer && <Divider />}
      {footer && <Column style={[getContentStyle(isWide), styles.footer]}>{footer}</Column>}
      {!isTab && <View style={{ height: bottom }} />}
    </KeyboardAvoidingView>
  );
}

export function ScreenTitle({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <Row wraps style={styles.title}>
      <AppText variant="title" headingLevel={1} fillsRow>
        {title}
      </AppText>
      {children}
    </Row>
  );
}

export function ScrollingContent({ isWide, children }: Pick<FrameProps, 'isWide' | 'children'>): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[getContentStyle(isWide), styles.scrolling]}
    >
      {children}
    </ScrollView>
  );
}

export function Screen({ title, children, ...frameProps }: FrameProps & { title?: string }): ReactNode {
  return (
    <ScreenFrame {...frameProps}>
      <ScrollingContent isWide={frameProps.isWide}>
        {title ? <ScreenTitle title={title} /> : null}
        {children}
      </ScrollingContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center', paddingHorizontal: GUTTER },
  wide: { maxWidth: WIDE_CONTENT_MAX_WIDTH },
  top: { paddingTop: 8, paddingBottom: 4 },
  title: { marginTop: 6, marginBottom: 2 },
  scrolling: { gap: 8, paddingTop: 2, paddingBottom: 32 },
  footer: { paddingVertical: 12 },
});
