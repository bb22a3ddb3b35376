import { colors, radius, tones, type Tone } from '@tiltwatch/design-tokens';
import { StyleSheet, View } from 'react-native';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** 0 to 100. */
  progressPct: number;
  tone?: Tone;
}

export function ProgressBar({ label, progressPct, tone = 'primary' }: ProgressBarProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progressPct)}
      style={styles.track}
    >
      <View
        style={[styles.fill, { width: `${progressPct}%`, backgroundColor: tones[tone].foreground }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  fill: { height: 6, borderRadius: radius.pill },
});
