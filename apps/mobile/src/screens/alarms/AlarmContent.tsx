import type { Alarm } from '@tiltwatch/contracts';
import { spacing } from '@tiltwatch/design-tokens';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../theme/useLayout';
import { AlarmActions } from './AlarmActions';
import { FrameCarousel } from './FrameCarousel';

interface AlarmContentProps {
  alarm: Alarm;
}

export function AlarmContent({ alarm }: AlarmContentProps) {
  const { isLandscape, isTablet } = useLayout();
  const [selectedIndex, setSelectedIndex] = useState(0);
  // Frames can be deleted from Photos while the alarm is open.
  const frameIndex = Math.min(selectedIndex, alarm.frames.length - 1);

  return (
    <View style={[styles.content, isLandscape && styles.columns]}>
      <View style={isLandscape && (isTablet ? styles.wideColumn : styles.column)}>
        <FrameCarousel alarm={alarm} frameIndex={frameIndex} onFrameChange={setSelectedIndex} />
      </View>
      <View style={isLandscape && styles.column}>
        <AlarmActions alarm={alarm} frame={alarm.frames[frameIndex]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  wideColumn: { flex: 3 },
});
