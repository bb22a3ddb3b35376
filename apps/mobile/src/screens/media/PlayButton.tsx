import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { IconButton, type Surface } from '../../components/ui';

interface PlayButtonProps {
  isPlaying: boolean;
  onPress: () => void;
  surface?: Surface;
  disabled?: boolean;
}

export function PlayButton({ isPlaying, ...buttonProps }: PlayButtonProps) {
  const { t } = useTranslation('media');

  return (
    <IconButton
      {...buttonProps}
      icon={isPlaying ? Pause : Play}
      label={t(isPlaying ? 'player.pause' : 'player.play')}
    />
  );
}
