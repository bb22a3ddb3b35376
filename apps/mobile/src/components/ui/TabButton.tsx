import { colors, elevation, maxFontScales, radius, sizes, spacing } from '@tiltwatch/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../theme/useLayout';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;

interface TabButtonProps {
  label: string;
  icon: LucideIcon;
  badgeCount?: number;
  selected: boolean;
  onPress: () => void;
}

export function TabButton({
  label,
  icon: Icon,
  badgeCount = 0,
  selected,
  onPress,
}: TabButtonProps) {
  const { t } = useTranslation('ui');
  const { isCompactHeight } = useLayout();
  const color = selected ? colors.primary : colors.textSecondary;

  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? t('tabWithBadge', { label, badgeCount }) : label}
      aria-selected={selected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={[styles.tab, isCompactHeight && styles.compact, selected && styles.selected]}
    >
      <Icon size={sizes.icon} color={color} />
      <AppText
        variant="small"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.tab}
        style={{ color }}
      >
        {label}
      </AppText>
      {badgeCount > 0 && (
        <View style={[styles.badge, !isCompactHeight && styles.badgeOverIcon]}>
          <AppText
            variant="small"
            surface="dark"
            centered
            maxFontSizeMultiplier={maxFontScales.tab}
          >
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radius.card,
  },
  compact: { flexDirection: 'row', gap: spacing.sm },
  selected: { backgroundColor: colors.surface, boxShadow: elevation.control },
  badge: {
    minWidth: sizes.iconSmall,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
  badgeOverIcon: { position: 'absolute', top: spacing.xxs, left: '50%', marginLeft: spacing.xs },
});
