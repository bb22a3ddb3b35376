import { glassTones, radius, spacing, tones, type Tone } from '@tiltwatch/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import type { Surface } from './surface';

const ICON_SIZE = 14;
const DOT_SIZE = 7;

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Leads with a status dot. */
  dot?: boolean;
  surface?: Surface;
}

export function Pill({ label, tone = 'neutral', icon: Icon, dot, surface }: PillProps) {
  const { foreground, background } = surface === 'dark' ? glassTones[tone] : tones[tone];

  return (
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor: background }]}>
        {dot && <View style={[styles.dot, { backgroundColor: foreground }]} />}
        {Icon && <Icon size={ICON_SIZE} color={foreground} />}
        <AppText variant="small" style={[styles.label, { color: foreground }]}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill at its content width in a column, without overriding a row's alignItems.
  container: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, margin: 1, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
