import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { CountBadge } from '@/components/ui/Status';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/i18n/useLocale';
import { CONTENT_MAX_WIDTH } from '@/theme/tokens';
import { createStylesHook } from '@/theme/usePalette';

/** By route name. Each glyph also has an outline form. */
const TAB_ICONS = {
  index: 'home',
  bookings: 'calendar',
  wallet: 'wallet',
  card: 'qr-code',
  profile: 'person',
  menus: 'restaurant',
  counter: 'scan',
  people: 'people',
  inbox: 'chatbubbles',
  office: 'briefcase',
  account: 'person',
} as const;

type TabName = keyof typeof TAB_ICONS;

export function TabBar({
  state,
  navigation,
  insets,
  badges,
}: BottomTabBarProps & { badges: Partial<Record<TabName, number>> }): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as TabName;
          const isActive = index === state.index;
          const color = isActive ? 'brand' : 'muted';
          const label = t(`tabs.${name}`);
          const count = badges[name] ?? 0;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isActive}
              aria-label={count > 0 ? t('tabs.withBadge', { label, count }) : label}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={isActive ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} size={22} color={color} />
              <AppText variant="tiny" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
                {label}
              </AppText>
              <View style={styles.badge}>
                <CountBadge count={count} />
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: { alignItems: 'center', borderTopWidth: 1, borderTopColor: palette.hairline, backgroundColor: palette.card },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: CONTENT_MAX_WIDTH },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 9 },
  badge: { position: 'absolute', top: 4, left: '55%' },
}));
