import type { Device } from '@tiltwatch/contracts';
import { colors } from '@tiltwatch/design-tokens';
import { StyleSheet, View } from 'react-native';
import { ServerImage } from '../../../components/ServerImage';

interface ThumbnailLayerProps {
  device: Device;
}

/** The last known picture, dimmed so that it cannot pass for a live one. */
export function ThumbnailLayer({ device }: ThumbnailLayerProps) {
  return (
    <View testID="live-thumbnail" style={[StyleSheet.absoluteFill, styles.background]}>
      {device.thumbnailUrl && (
        <ServerImage
          url={device.thumbnailUrl}
          version={device.thumbnailAt}
          alt=""
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
    </View>
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: colors.stage },
  scrim: { backgroundColor: colors.glass },
});
