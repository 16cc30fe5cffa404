import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type Glyph } from './Icon';
import { Column, Row } from './Layout';

const DEFAULT_ICONS = {
  amber: 'information-circle-outline',
  error: 'alert-circle-outline',
  action: 'checkmark-circle',
} satisfies Record<string, Glyph>;

type Props = {
  title: string;
  text?: string;
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: Glyph;
  /** Compact buttons. */
  children?: ReactNode;
};

export function Notice({ title, text, tone = 'amber', icon, children }: Props): ReactNode {
  const palette = usePalette();
  return (
    <Card role={tone === 'error' ? 'alert' : 'status'} style={[styles.notice, { borderColor: palette[tone] }]}>
      <Row style={styles.message}>
        <Icon name={icon ?? DEFAULT_ICONS[tone]} color={tone} />
        <Column gap={0} fills>
          <AppText variant="label">{title}</AppText>
          {text ? <AppText variant="caption">{text}</AppText> : null}
        </Column>
      </Row>
      {children}
    </Card>
  );
}

/** A quiet remark without a frame. */
export function Footnote({ text }: { text: string }): ReactNode {
  return (
    <Row style={styles.footnote}>
      <Icon name="information-circle-outline" size={18} />
      <AppText variant="caption" color="muted" fillsRow>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: 10,
    borderRadius: RADII.control,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
  footnote: { alignItems: 'flex-start', padding: 4 },
});
