import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII } from '@/theme/tokens';

import { Card } from './Card';
import { Icon, type Glyph } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { TitleAndHint } from './TitleAndHint';

type Props = {
  title: string;
  hint?: string;
  icon?: Glyph;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  isSelected?: boolean;
};

/** A slim row or, with `onPress`, a hub row. `trailing` moves below the text when space runs out. */
export function ListRow({ title, hint, icon, leading, trailing, onPress, isSelected }: Props): ReactNode {
  return (
    <Card variant={isSelected ? 'selected' : 'filled'} onPress={onPress} style={[styles.row, !onPress && styles.slim]}>
      {icon ? <IconTile icon={icon} /> : leading}
      <Row fills wraps gap={6}>
        <Column gap={0} style={styles.text}>
          <TitleAndHint title={title} hint={hint} />
        </Column>
        {trailing}
      </Row>
      {onPress && <Icon name="chevron-forward" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  slim: { borderRadius: RADII.control, paddingVertical: 10 },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
