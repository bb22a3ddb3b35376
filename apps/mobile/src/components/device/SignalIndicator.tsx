import type { Device } from '@tiltwatch/contracts';
import { colors } from '@tiltwatch/design-tokens';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

const ICON_HEIGHT = 14;
const BAR_HEIGHTS = [5, 8, 11, ICON_HEIGHT];
const BAR_PITCH = 5;

interface SignalIndicatorProps {
  device: Device;
}

/** An offline device shows its last known signal in grey. */
export function SignalIndicator({ device: { signalBars, online } }: SignalIndicatorProps) {
  const { t } = useTranslation('devices');
  const filledColor = online ? colors.ink : colors.outline;

  return (
    <View
      role="img"
      aria-label={t(online ? 'signal.label' : 'signal.lastKnownLabel', { signalBars })}
    >
      <Svg width={BAR_PITCH * BAR_HEIGHTS.length} height={ICON_HEIGHT}>
        {BAR_HEIGHTS.map((height, index) => (
          <Rect
            key={height}
            x={index * BAR_PITCH}
            y={ICON_HEIGHT - height}
            width={3.4}
            height={height}
            rx={1.2}
            fill={index < signalBars ? filledColor : colors.track}
          />
        ))}
      </Svg>
    </View>
  );
}
