import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { FORK_PATH } from '@/theme/mark';
import { usePalette } from '@/theme/usePalette';

import { Icon, type Glyph } from './Icon';

/** A plate that carries `icon`, between a fork and a potted plant. */
export function Illustration({ icon }: { icon: Glyph }): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width={220} height={140} viewBox="0 0 220 140">
        <Ellipse cx={110} cy={128} rx={102} ry={7} fill={palette.tint} />
        <Circle cx={110} cy={70} r={57} fill={palette.heroAccent} />
        <Circle cx={110} cy={70} r={42} fill={palette.card} />
        <G transform="translate(-22 30) scale(1.1)">
          <Path d={FORK_PATH} fill={palette.brand} />
        </G>
        <Path
          d="M192 97c-15-3-21-14-19-28 14 3 21 13 19 28zM194 97c-1-17 6-27 21-29 1 15-6 26-21 29z"
          fill={palette.action}
        />
        <Path d="M193 78c-10-11-10-25 0-37 10 12 10 26 0 37z" fill={palette.brand} />
        <Path d="M177 99h32l-4 25a5 5 0 0 1-5 4h-14a5 5 0 0 1-5-4z" fill={palette.amberFill} />
      </Svg>
      <View style={styles.plate}>
        <Icon name={icon} size={40} color="brand" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
