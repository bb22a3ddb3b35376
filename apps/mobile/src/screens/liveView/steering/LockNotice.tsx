import { spacing } from '@tiltwatch/design-tokens';
import EyeOff from 'lucide-react-native/icons/eye-off';
import UserRound from 'lucide-react-native/icons/user-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pill, useAnnouncement, type Surface } from '../../../components/ui';
import type { SteeringLock } from './steeringLock';

const ICONS = { offline: WifiOff, pictureNotLive: EyeOff, otherUser: UserRound };

interface LockNoticeProps {
  lock: SteeringLock;
  surface: Surface;
}

/** Says why steering is disabled. It overlays its parent, so that it moves no control. */
export function LockNotice({ lock, surface }: LockNoticeProps) {
  const { t } = useTranslation('steering');
  const message =
    lock.reason === 'otherUser'
      ? t('lock.otherUser', { username: lock.username })
      : t(`lock.${lock.reason}`);
  useAnnouncement(message);

  return (
    <View role="status" style={styles.notice}>
      <Pill label={message} icon={ICONS[lock.reason]} tone="warning" surface={surface} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    top: -spacing.md,
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
