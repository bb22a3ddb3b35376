import { colors } from '@tiltwatch/design-tokens';
import Mic from 'lucide-react-native/icons/mic';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionSheet } from '../../../components/PermissionSheet';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { ControlButton, type ControlAppearance } from './ControlButton';
import { useTalk } from './useTalk';

/** A thumb drifts while its owner speaks. */
const PRESS_RETENTION_OFFSET = 120;

interface TalkButtonProps extends ControlAppearance {
  deviceId: string;
  onTalkingChange: (isTalking: boolean) => void;
}

export function TalkButton({ deviceId, onTalkingChange, ...appearance }: TalkButtonProps) {
  const { t } = useTranslation('controls');
  const [isHeld, setIsHeld] = useState(false);
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();
  const talk = useTalk(deviceId, isHeld, onTalkingChange);
  // The microphone must close even if the release is never delivered.
  if (isHeld && (!isForeground || isOffline)) setIsHeld(false);

  return (
    <>
      <ControlButton
        {...appearance}
        icon={Mic}
        label={t(talk.isConnected ? 'talk.talking' : 'talk.label')}
        aria-label={t(talk.isConnected ? 'talk.talking' : 'talk.accessibleLabel')}
        activeColor={talk.isConnected ? colors.good : undefined}
        cancelable={false}
        pressRetentionOffset={PRESS_RETENTION_OFFSET}
        onPressIn={() => setIsHeld(true)}
        onPressOut={() => setIsHeld(false)}
      />
      <PermissionSheet
        visible={talk.isPermissionDenied}
        title={t('talk.permissionTitle')}
        message={t('talk.permissionMessage')}
        onClose={talk.dismissExplanation}
      />
    </>
  );
}
