import { sizes } from '@tiltwatch/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText, type Surface } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import type { Tour } from '../../../services/steering/steeringQueries';
import { CONTROL_COLORS } from '../steering/controlColors';
import { getDwellRemainingMs } from './tourSummary';

const TICK_INTERVAL_MS = 250;
const STROKE_WIDTH = 3;
const CENTER = sizes.iconTile / 2;
const RING_RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const RING = { cx: CENTER, cy: CENTER, r: RING_RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

interface DwellCountdownProps {
  tour: Tour;
  /** The whole dwell of the current point. */
  dwellSec: number;
  surface: Surface;
}

export function DwellCountdown({ tour, dwellSec, surface }: DwellCountdownProps) {
  const { t } = useTranslation('presets');
  const { guide, active } = CONTROL_COLORS[surface];
  const remainingSec = Math.ceil(getDwellRemainingMs(tour, useNow(TICK_INTERVAL_MS)) / 1000);

  return (
    <View
      accessible
      role="timer"
      aria-label={t('tour.countdown', { count: remainingSec })}
      style={styles.countdown}
    >
      <View style={[StyleSheet.absoluteFill, styles.ring]}>
        <Svg width={sizes.iconTile} height={sizes.iconTile}>
          <Circle {...RING} stroke={guide} />
          <Circle
            {...RING}
            stroke={active}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * remainingSec) / dwellSec, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <AppText variant="small" tone="primary" surface={surface} allowFontScaling={false}>
        {remainingSec}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // An SVG circle starts at three o'clock.
  ring: { transform: [{ rotate: '-90deg' }] },
});
