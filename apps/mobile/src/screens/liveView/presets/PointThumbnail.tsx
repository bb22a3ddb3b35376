import type { Preset } from '@tiltwatch/contracts';
import {
  colors,
  maxFontScales,
  opacity,
  pictureAspectRatio,
  radius,
  sizes,
  spacing,
} from '@tiltwatch/design-tokens';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ServerImage } from '../../../components/ServerImage';
import { AppText } from '../../../components/ui';
import type { TourRole } from './tourSummary';

const THUMBNAIL_WIDTH = 72;

interface PointThumbnailProps {
  point: Preset;
  /** Drawn over the picture, so that no row changes its height as the tour advances. */
  tourRole: TourRole | null;
}

export function PointThumbnail({ point, tourRole }: PointThumbnailProps) {
  const { t } = useTranslation('presets');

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
      {tourRole && (
        <AppText
          variant="small"
          surface="dark"
          maxFontSizeMultiplier={maxFontScales.tab}
          style={[styles.badge, styles[tourRole]]}
        >
          {t(`point.${tourRole}`)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: THUMBNAIL_WIDTH,
    aspectRatio: pictureAspectRatio,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.small,
    backgroundColor: colors.surfaceMuted,
  },
  lost: { opacity: opacity.disabled },
  badge: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    paddingHorizontal: spacing.xs,
    borderTopRightRadius: radius.small,
  },
  current: { backgroundColor: colors.primary },
  next: { backgroundColor: colors.glass },
});
