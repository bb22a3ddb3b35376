import type { Preset } from '@tiltwatch/contracts';
import { colors, opacity, radius, sizes } from '@tiltwatch/design-tokens';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';
import { ServerImage } from '../../../components/ServerImage';

const THUMBNAIL_WIDTH = 72;

export function PointThumbnail({ point }: { point: Preset }) {
  return (
    <View aria-hidden style={[styles.frame, point.lost && styles.lost]}>
      <MapPin size={sizes.icon} color={colors.outline} />
      {point.thumbnailUrl ? (
        <ServerImage
          url={point.thumbnailUrl}
          version={point.savedAt}
          alt=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: THUMBNAIL_WIDTH,
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.small,
    backgroundColor: colors.surfaceMuted,
  },
  lost: { opacity: opacity.disabled },
});
