import { colors } from '@tiltwatch/design-tokens';
import Mic from 'lucide-react-native/icons/mic';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { scheduleOnRN } from 'react-native-worklets';
import { PermissionSheet } from '../../../components/PermissionSheet';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { TouchSurface, type TouchHandlers } from '../steering/TouchSurface';
import { ControlButton, type ControlAppearance } from './ControlButton';
import { useTalk } from './useTalk';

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

  // Pressable follows only the first finger on the screen, which may be on the pad.
  const touchHandlers: TouchHandlers = {
    onTouchStart: () => {
      'worklet';
      scheduleOnRN(setIsHeld, true);
    },
    onTouchEnd: () => {
      'worklet';
      scheduleOnRN(setIsHeld, false);
    },
  };

  return (
    <>
      <ControlButton
        {...appearance}
        icon={Mic}
        label={t(talk.isConnected ? 'talk.talking' : 'talk.label')}
        aria-label={t(talk.isConnected ? 'talk.talking' : 'talk.accessibleLabel')}
        activeColor={talk.isConnected ? colors.good : undefined}
      >
        <TouchSurface {...touchHandlers} />
      </ControlButton>
      <PermissionSheet
        visible={talk.isPermissionDenied}
        title={t('talk.permissionTitle')}
        message={t('talk.permissionMessage')}
        onClose={talk.dismissExplanation}
      />
    </>
  );
}
