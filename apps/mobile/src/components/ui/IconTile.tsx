import { radius, sizes, tones, type Tone } from '@tiltwatch/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  large?: boolean;
}

export function IconTile({ icon: Icon, tone = 'primary', large }: IconTileProps) {
  const { foreground, background } = tones[tone];

  return (
    <View aria-hidden style={[styles.tile, large && styles.large, { backgroundColor: background }]}>
      <Icon size={large ? sizes.iconLarge : sizes.icon} color={foreground} strokeWidth={1.8} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: sizes.iconTileLarge, height: sizes.iconTileLarge, borderRadius: radius.card },
});
