import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import type { Glyph } from './Icon';
import { Illustration } from './Illustration';
import { Column } from './Layout';

/** `children` is the next action, where there is one. */
export function EmptyState({
  icon,
  title,
  text,
  children,
}: {
  icon: Glyph;
  title: string;
  text?: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <Column isCentered style={styles.frame}>
      <Illustration icon={icon} />
      <AppText variant="heading" isCentered>
        {title}
      </AppText>
      {text ? (
        <AppText variant="caption" color="muted" isCentered style={styles.text}>
          {text}
        </AppText>
      ) : null}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ frame: { paddingVertical: 24 }, text: { maxWidth: 280, marginBottom: 4 } });
