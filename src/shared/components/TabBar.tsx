import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { brand, corner, space, stylesHook, TOUCH_SIZE, usePalette } from '@/core/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

type Tab = { route: string; label: string; icon: IconName; activeIcon: IconName };
type Props = Pick<BottomTabBarProps, 'state' | 'navigation' | 'insets'> & { tabs: Tab[] };

export function TabBar({ tabs, state, navigation, insets }: Props) {
  const styles = useStyles();
  const colors = usePalette();
  const activeRoute = state.routes[state.index]?.name;

  return (
    <View
      // iOS has no trait for `tab`: VoiceOver calls the buttons in a tab bar tabs.
      accessibilityRole="tabbar"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - space.sm, space.xs) }]}
    >
      {tabs.map(({ route, label, icon, activeIcon }) => {
        const isActive = route === activeRoute;
        return (
          <Tappable
            key={route}
            aria-label={label}
            aria-selected={isActive}
            onPress={() => navigation.navigate(route)}
            style={styles.tab}
          >
            <View style={[styles.pill, isActive && styles.activePill]}>
              <Icon
                name={isActive ? activeIcon : icon}
                size={22}
                color={isActive ? brand.onAccent : colors.secondary}
              />
            </View>
            <AppText
              variant="caption"
              bold={isActive}
              quiet={!isActive}
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = stylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  tab: { flex: 1, minHeight: TOUCH_SIZE, alignItems: 'center', gap: 2 },
  pill: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
  },
  activePill: { backgroundColor: brand.accent },
}));
