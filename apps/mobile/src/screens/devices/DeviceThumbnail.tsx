import type { Device } from '@tiltwatch/contracts';
import { colors, sizes, spacing } from '@tiltwatch/design-tokens';
import Cctv from 'lucide-react-native/icons/cctv';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ServerImage } from '../../components/ServerImage';
import { AppText, Pill } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { formatAge } from '../../utils/formatTime';
import { THUMBNAIL_ASPECT_RATIO } from './useDeviceGrid';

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

interface DeviceThumbnailProps {
  device: Device;
}

export function DeviceThumbnail({ device }: DeviceThumbnailProps) {
  const { t } = useTranslation('devices');
  const { thumbnailUrl, thumbnailAt, online } = device;

  return (
    <View style={styles.frame}>
      <Cctv size={sizes.iconLarge} color={colors.outline} strokeWidth={1.5} />
      {thumbnailUrl ? (
        <ServerImage
          url={thumbnailUrl}
          version={thumbnailAt}
          alt=""
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <AppText variant="caption" tone="secondary">
          {t('noPicture')}
        </AppText>
      )}
      {thumbnailUrl && !online ? <View style={[StyleSheet.absoluteFill, styles.scrim]} /> : null}
      {thumbnailAt ? <ThumbnailAge thumbnailAt={thumbnailAt} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: THUMBNAIL_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.surfaceMuted,
  },
  scrim: { backgroundColor: colors.scrim },
  age: { position: 'absolute', left: spacing.md, right: spacing.md, bottom: spacing.md },
});
