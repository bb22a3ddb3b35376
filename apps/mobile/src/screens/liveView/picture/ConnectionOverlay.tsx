import type { Device } from '@tiltwatch/contracts';
import { sizes, spacing } from '@tiltwatch/design-tokens';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Spinner, useAnnouncement } from '../../../components/ui';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { PictureState } from '../../../services/live/liveConnection';
import { describeError } from '../../../services/requestError';
import { formatDateTime } from '../../../utils/formatTime';

/** Clears the pad that floats over the picture in landscape. */
const MAX_TEXT_WIDTH = 260;

interface MessageProps {
  title: string;
  detail?: string;
  busy?: boolean;
  children?: ReactNode;
}

function Message({ title, detail, busy, children }: MessageProps) {
  useAnnouncement(title);

  return (
    <View style={[StyleSheet.absoluteFill, styles.message]}>
      {busy && <Spinner surface="dark" />}
      <View style={styles.text}>
        <AppText variant="heading" surface="dark" centered>
          {title}
        </AppText>
        {detail && (
          <AppText variant="caption" tone="secondary" surface="dark" centered>
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

interface ConnectionOverlayProps {
  device: Device;
  picture: PictureState;
  onRetry(): void;
}

/** Says why there is no live picture. */
export function ConnectionOverlay({ device, picture, onRetry }: ConnectionOverlayProps) {
  const { t } = useTranslation(['livePicture', 'devices', 'ui']);
  const isOffline = useIsOffline();

  if (!device.online) {
    const time = formatDateTime(device.lastSeenAt);
    return (
      <Message title={t('deviceOffline')} detail={t('devices:connection.lastSeen', { time })} />
    );
  }
  const failure = picture.openError ? describeError(picture.openError) : t('noPicture');
  switch (picture.state) {
    case 'connecting':
      return (
        <Message busy title={t('connecting')} detail={device.asleep ? t('waking') : undefined} />
      );
    case 'reconnecting':
      return <Message busy title={t('reconnecting')} />;
    case 'failed':
      return (
        <Message title={t('failed')} detail={isOffline ? t('waitingForConnection') : failure}>
          <Button
            compact
            label={t('ui:retry')}
            icon={RotateCw}
            disabled={isOffline}
            onPress={onRetry}
          />
        </Message>
      );
    case 'live':
    case 'stopped':
      return null;
  }
}

const styles = StyleSheet.create({
  message: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    // Clears the chips above, and the screen's buttons in the corners.
    paddingTop: spacing.lg,
    paddingHorizontal: sizes.touchTarget + spacing.sm,
    pointerEvents: 'box-none',
  },
  text: { gap: spacing.xxs, maxWidth: MAX_TEXT_WIDTH, pointerEvents: 'none' },
});
