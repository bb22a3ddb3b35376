import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/ui';
import type { LiveView } from '../useLiveView';

export function PictureButtons({ view }: { view: LiveView }) {
  const { t } = useTranslation('liveView');
  const { device, picture, isMuted, setIsMuted, isFullScreen, setIsFullScreen } = view;

  return (
    <>
      {picture.hasSound && (
        <IconButton
          surface="dark"
          icon={isMuted ? VolumeX : Volume2}
          label={t(isMuted ? 'unmute' : 'mute')}
          onPress={() => setIsMuted(!isMuted)}
        />
      )}
      {(device.online || isFullScreen) && (
        <IconButton
          surface="dark"
          icon={isFullScreen ? Minimize : Maximize}
          label={t(isFullScreen ? 'exitFullScreen' : 'enterFullScreen')}
          onPress={() => setIsFullScreen(!isFullScreen)}
        />
      )}
    </>
  );
}
