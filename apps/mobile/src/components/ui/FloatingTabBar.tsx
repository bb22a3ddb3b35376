import { colors, elevation, radius, sizes, spacing } from '@tiltwatch/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { TabButton } from './TabButton';
import { useTabBarLayout } from './useTabBarLayout';

export interface TabItem<Key extends string> {
  key: Key;
  label: string;
  icon: LucideIcon;
  badgeCount?: number;
}

interface FloatingTabBarProps<Key extends string> {
  tabs: readonly TabItem<Key>[];
  activeKey: Key;
  onSelect: (key: Key) => void;
}

export function FloatingTabBar<Key extends string>({
  tabs,
  activeKey,
  onSelect,
}: FloatingTabBarProps<Key>) {
  const { bottom, height, padding } = useTabBarLayout();

  return (
    <View role="navigation" style={[styles.container, { bottom }]}>
      <View role="tablist" style={[styles.bar, { height, padding }]}>
        {tabs.map(({ key, ...tab }) => (
          <TabButton
            key={key}
            {...tab}
            selected={key === activeKey}
            onPress={() => onSelect(key)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.tabBarWidth,
    borderRadius: radius.tabBar,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.surface,
    backgroundColor: colors.background,
    boxShadow: elevation.floating,
  },
});
