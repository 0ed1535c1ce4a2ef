import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { radii, sizes, spacing } from '@/lib/theme';

import { CountBadge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { createStyles } from './theme';

const TABS = [
  { name: 'index', icon: 'map-outline', activeIcon: 'map' },
  { name: 'trips', icon: 'trail-sign-outline', activeIcon: 'trail-sign' },
  { name: 'garage', icon: 'mci:garage-variant', activeIcon: 'mci:garage-open-variant' },
  { name: 'articles', icon: 'book-outline', activeIcon: 'book' },
  { name: 'account', icon: 'person-circle-outline', activeIcon: 'person-circle' },
] as const satisfies { name: string; icon: IconName; activeIcon: IconName }[];

interface TabBarProps extends BottomTabBarProps {
  dueTaskCount: number;
}

export function TabBar({ state, navigation, insets, dueTaskCount }: TabBarProps) {
  const { t } = useTranslation('ui');
  const styles = useStyles();

  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View role="tablist" style={styles.list}>
        {TABS.map(({ name, icon, activeIcon }) => {
          const route = state.routes.find((candidate) => candidate.name === name);
          if (!route) return null;
          const isActive = route === state.routes[state.index];
          const label = t(`tabs.${name}`);
          const count = name === 'garage' ? dueTaskCount : 0;
          const color = isActive ? 'accentText' : 'textMuted';
          const selectTab = () => {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!isActive && !event.defaultPrevented) navigation.navigate(name);
          };
          return (
            <Pressable
              key={name}
              role="tab"
              aria-label={count > 0 ? t('tabBadge', { label, count }) : label}
              aria-selected={isActive}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={selectTab}
              style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
            >
              <View style={styles.icon}>
                <Icon name={isActive ? activeIcon : icon} size={24} color={color} />
                <View style={styles.badge}>
                  <CountBadge count={count} />
                </View>
              </View>
              <Text
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {label}
              </Text>
              <View style={[styles.underline, isActive && styles.activeUnderline]} />
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  list: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
  },
  tab: {
    flex: 1,
    minHeight: 63,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.xs,
  },
  pressed: { opacity: 0.55 },
  // The two icon fonts differ in line height, which would misalign the labels.
  icon: { height: 26, justifyContent: 'center' },
  badge: { position: 'absolute', top: -6, left: 16 },
  label: { fontSize: 11, lineHeight: 15, fontWeight: '700' },
  underline: { width: 18, height: 3, borderRadius: radii.pill },
  activeUnderline: { backgroundColor: colors.accent },
}));
