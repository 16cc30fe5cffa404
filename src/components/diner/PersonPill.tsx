import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { InitialTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/i18n/useLocale';
import { useRole } from '@/stores/session';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/tokens';
import { createStylesHook } from '@/theme/usePalette';
import type { Diner } from '@contract/models/diners';

import { DinerSwitcher } from './DinerSwitcher';

/** Names the selected diner. For those who can link children, it opens the switcher. */
export function PersonPill({ diner }: { diner: Diner }): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const canSwitch = useRole() !== 'student';
  const [isSwitching, setIsSwitching] = useState(false);
  const pill = (
    <Row gap={6} style={styles.pill}>
      <InitialTile name={diner.firstName} isSmall />
      <AppText variant="bold" numberOfLines={1} maxFontSizeMultiplier={1.3} fillsRow>
        {diner.firstName}
      </AppText>
      {canSwitch && <Icon name="chevron-down" size={16} color="ink" />}
    </Row>
  );

  if (!canSwitch) return <View style={styles.target}>{pill}</View>;
  return (
    <>
      <Touchable
        aria-label={t('diner.switchFrom', { name: diner.firstName })}
        onPress={() => setIsSwitching(true)}
        style={styles.target}
      >
        {pill}
      </Touchable>
      {isSwitching && <DinerSwitcher selectedId={diner.id} onClose={() => setIsSwitching(false)} />}
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  target: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    paddingVertical: 5,
    paddingLeft: 6,
    paddingRight: 12,
    borderRadius: RADII.pill,
    backgroundColor: palette.tint,
  },
}));
