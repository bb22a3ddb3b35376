import { sizes, spacing } from '@tiltwatch/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Divider } from '../../../components/ui';

interface PanelSectionProps {
  title: string;
  action?: ReactNode;
  footnote?: string | null;
  children?: ReactNode;
}

/** A titled group inside the presets panel, which is itself a card. */
export function PanelSection({ title, action, footnote, children }: PanelSectionProps) {
  return (
    <View style={styles.section}>
      <Divider />
      <View style={styles.header}>
        <AppText
          role="heading"
          aria-level={3}
          variant="label"
          tone="secondary"
          style={styles.title}
        >
          {title}
        </AppText>
        {action}
      </View>
      {children}
      {footnote ? (
        <AppText variant="caption" tone="secondary" style={styles.footnote}>
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.touchTarget },
  title: { flex: 1, paddingLeft: spacing.lg, paddingVertical: spacing.sm },
  footnote: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
