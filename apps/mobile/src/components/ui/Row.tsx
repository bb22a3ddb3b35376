import { colors, sizes, spacing, type Tone } from '@tiltwatch/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

export interface RowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  /** Shown beside the title, or under it when both do not fit. */
  value?: string;
  icon?: LucideIcon;
  /** Tints the icon tile. `danger` also colours the title. */
  tone?: Tone;
  /** Shown instead of an icon tile, such as a thumbnail. */
  leading?: ReactNode;
  /** A non-interactive element that replaces the chevron. `null` hides the chevron. */
  trailing?: ReactNode;
  /** Controls with their own touch targets, outside that of the row. */
  actions?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

export function Row({
  title,
  subtitle,
  value,
  icon,
  tone,
  leading,
  trailing,
  actions,
  onPress,
  disabled,
  ...accessibilityProps
}: RowProps) {
  const hasActions = Boolean(actions);
  const contentStyle = [styles.content, hasActions && styles.reducedEndPadding];
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.texts}>
        <View style={styles.text}>
          <AppText variant="bodyStrong" tone={tone === 'danger' ? 'danger' : 'default'}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" tone="secondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText tone="secondary" style={styles.text}>
            {value}
          </AppText>
        ) : null}
      </View>
      {trailing ? <View>{trailing}</View> : null}
    </>
  );

  return (
    <View style={[styles.row, hasActions && styles.reducedEndPadding]}>
      {onPress ? (
        <Touchable
          {...accessibilityProps}
          onPress={onPress}
          disabled={disabled}
          style={contentStyle}
        >
          {content}
          {trailing === undefined && <ChevronRight size={sizes.icon} color={colors.outline} />}
        </Touchable>
      ) : (
        <View accessible {...accessibilityProps} style={contentStyle}>
          {content}
        </View>
      )}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  reducedEndPadding: { paddingRight: spacing.md },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { maxWidth: '100%' },
});
