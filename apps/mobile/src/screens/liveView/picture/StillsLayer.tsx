import { colors } from '@tiltwatch/design-tokens';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StillsOutput } from '../../../services/live/streamPlayback';

const RETRY_DELAY_MS = 500;

interface StillsLayerProps {
  stills: StillsOutput;
  /** Covers the layers below, whose aspect ratio may differ. */
  opaque: boolean;
}

/**
 * Requests the next still as each one loads. expo-image keeps the previous bitmap until the next
 * is decoded, so nothing flickers, and no image data passes through JavaScript.
 */
export function StillsLayer({ stills, opaque }: StillsLayerProps) {
  const [frameIndex, setFrameIndex] = useState(0);
  const [failedIndex, setFailedIndex] = useState<number | null>(null);

  useEffect(() => {
    if (failedIndex !== frameIndex) return;
    const timer = setTimeout(() => setFrameIndex(frameIndex + 1), RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [failedIndex, frameIndex]);

  function handleLoad() {
    stills.onFrame();
    setFrameIndex(frameIndex + 1);
  }

  return (
    <View testID="live-stills" style={[StyleSheet.absoluteFill, opaque && styles.opaque]}>
      <Image
        source={{ uri: `${stills.url}?frame=${frameIndex}` }}
        accessibilityLabel=""
        cachePolicy="none"
        contentFit="contain"
        loading="eager"
        priority="high"
        style={StyleSheet.absoluteFill}
        onLoad={handleLoad}
        onError={() => setFailedIndex(frameIndex)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  opaque: { backgroundColor: colors.stage },
});
