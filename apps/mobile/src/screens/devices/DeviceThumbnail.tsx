import type { Device } from '@tiltwatch/contracts';
import { colors, pictureAspectRatio, sizes, spacing } from '@tiltwatch/design-tokens';
import Cctv from 'lucide-react-native/icons/cctv';
import Clock from 'lucide-react-native/icons/clock';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ServerImage } from '../../components/ServerImage';
import { AppText, Pill } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { formatAge } from '../../utils/formatTime';

// The server renews a thumbnail about every 90 s.
const STALE_AFTER_MS = 3 * 60_000;
const AGE_UPDATE_INTERVAL_MS = 30_000;

function ThumbnailAge({ thumbnailAt }: { thumbnailAt: string }) {
  const { t } = useTranslation('devices');
  const nowMs = useNow(AGE_UPDATE_INTERVAL_MS);
  if (nowMs - Date.parse(thumbnailAt) < STALE_AFTER_MS) return null;

  return (
    <View style={styles.age}>
      <Pill
        surface="dark"
        icon={Clock}
        label={t('pictureAge', { age: formatAge(thumbnailAt, nowMs) })}
      />
    </View>
  );
}

function CameraIcon() {
  return <Cctv size={sizes.iconLarge} color={colors.outline} strokeWidth={1.5} />;
}

function MissingThumbnail() {
  const { t } = useTranslation('devices');

  return (
    <>
      <CameraIcon />
      <AppText variant="caption" tone="secondary">
        {t('noPicture')}
      </AppText>
    </>
  );
}

interface DeviceThumbnailProps {
  device: Device;
}

function ThumbnailContent({ device: { thumbnailUrl, thumbnailAt, online } }: DeviceThumbnailProps) {
  const [hasFailed, setHasFailed] = useState(false);
  if (!thumbnailUrl) return <MissingThumbnail />;

  return (
    <>
      {hasFailed && <CameraIcon />}
      <ServerImage
        url={thumbnailUrl}
        version={thumbnailAt}
        alt=""
        style={StyleSheet.absoluteFill}
        onError={() => setHasFailed(true)}
      />
      {!online && <View style={[StyleSheet.absoluteFill, styles.scrim]} />}
      {thumbnailAt ? <ThumbnailAge thumbnailAt={thumbnailAt} /> : null}
    </>
  );
}

export function DeviceThumbnail({ device }: DeviceThumbnailProps) {
  // The frame's size is fixed, so its content can mount in a later, interruptible render.
  const isContentMounted = useDeferredValue(true, false);

  return (
    <View style={styles.frame}>{isContentMounted && <ThumbnailContent device={device} />}</View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: pictureAspectRatio,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.surfaceMuted,
  },
  scrim: { backgroundColor: colors.scrim },
  age: { position: 'absolute', left: spacing.md, right: spacing.md, bottom: spacing.md },
});
