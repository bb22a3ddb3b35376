import type { Device } from '@tiltwatch/contracts';
import { colors, sizes, spacing } from '@tiltwatch/design-tokens';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ConnectionOverlay } from './ConnectionOverlay';
import { PictureChips } from './PictureChips';
import { StillsLayer } from './StillsLayer';
import { ThumbnailLayer } from './ThumbnailLayer';
import type { LivePictureHandle } from './useLivePicture';
import { VideoLayer } from './VideoLayer';

interface LivePictureProps {
  device: Device;
  picture: LivePictureHandle;
  muted: boolean;
  isTalking: boolean;
  /** Moves the chips away from the top left corner, in addition to their own margin. */
  chipInset?: { top: number; left: number };
}

/** Fills its parent with the device's picture and connection state. */
export function LivePicture({ device, picture, muted, isTalking, chipInset }: LivePictureProps) {
  const { t } = useTranslation('livePicture');
  const { connection } = picture;
  const pictureState = useStore(connection.store);
  const { state, sourceKind, stills, video } = pictureState;
  const isLive = state === 'live';

  useEffect(() => connection.setTalking(isTalking), [connection, isTalking]);

  return (
    <View testID="live-picture" style={[StyleSheet.absoluteFill, styles.stage]}>
      <View
        accessible
        role="img"
        aria-label={t(isLive ? 'livePictureOf' : 'lastPictureOf', { name: device.name })}
        testID={`live-picture-${sourceKind ?? 'none'}`}
        style={[StyleSheet.absoluteFill, styles.layers]}
      >
        {/* Android cannot hide a video surface, so video starts under the layers that it replaces. */}
        {video && (
          <VideoLayer video={video} muted={muted || isTalking || sourceKind !== video.kind} />
        )}
        {!isLive && <ThumbnailLayer device={device} />}
        {stills && <StillsLayer key={stills.url} stills={stills} opaque={isLive} />}
      </View>
      <ConnectionOverlay device={device} picture={pictureState} onRetry={connection.start} />
      <View style={[styles.chips, chipInset]}>
        <PictureChips device={device} picture={pictureState} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { backgroundColor: colors.stage },
  layers: { pointerEvents: 'none' },
  chips: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: sizes.touchTarget + spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    padding: spacing.sm,
    pointerEvents: 'none',
  },
});
