import { sizes, spacing } from '@tiltwatch/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../theme/useLayout';
import { AppText } from './AppText';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Segments or filters: beside the title in a wide window, and under it otherwise. */
  controls?: ReactNode;
}

export function TabHeader({ title, subtitle, actions, controls }: TabHeaderProps) {
  const { isCompactHeight, isLandscape, isTablet } = useLayout();
  const hasRoomForSubtitle = !(isCompactHeight && controls);

  return (
    <View style={[styles.header, isCompactHeight && styles.headerCompact]}>
      <View style={[styles.titles, isCompactHeight && styles.titlesCompact]}>
        <AppText role="heading" aria-level={1} variant={isCompactHeight ? 'title' : 'largeTitle'}>
          {title}
        </AppText>
        {subtitle && hasRoomForSubtitle ? (
          <AppText variant="caption" tone="secondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.actions}>{actions}</View>
      {controls ? (
        <View style={isLandscape || isTablet ? styles.besideTitle : styles.underTitle}>
          {controls}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  headerCompact: { paddingTop: spacing.sm, paddingBottom: 0 },
  titles: { flex: 1, rowGap: spacing.xxs, columnGap: spacing.md, paddingLeft: spacing.xs },
  titlesCompact: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  besideTitle: { width: sizes.dialogWidth, maxWidth: '65%' },
  underTitle: { width: '100%' },
});
