import type { Device } from '@tiltwatch/contracts';
import Clock from 'lucide-react-native/icons/clock';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { Pill, useAnnouncement } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import type { PictureState } from '../../../services/live/liveConnection';
import { formatAge } from '../../../utils/formatTime';

const AGE_REFRESH_INTERVAL_MS = 15_000;

interface PictureChipsProps {
  device: Device;
  picture: PictureState;
}

function LiveChips({ picture }: Pick<PictureChipsProps, 'picture'>) {
  const { t } = useTranslation('livePicture');
  useAnnouncement(t('live'));

  return (
    <>
      <Pill label={t('live')} tone="good" dot surface="dark" />
      {picture.sourceKind === 'hls' && (
        <Pill label={t('delayed')} tone="warning" icon={Clock} surface="dark" />
      )}
      {picture.isStillsOnly && <Pill label={t('stillsOnly')} icon={Images} surface="dark" />}
    </>
  );
}

function AgeChip({ takenAt }: { takenAt: string }) {
  const { t } = useTranslation('livePicture');
  const age = formatAge(takenAt, useNow(AGE_REFRESH_INTERVAL_MS));

  return <Pill label={t('pictureAge', { age })} icon={Clock} surface="dark" />;
}

/** Says how current the picture is. */
export function PictureChips({ device, picture }: PictureChipsProps) {
  if (picture.state === 'live') return <LiveChips picture={picture} />;
  return device.thumbnailAt ? <AgeChip takenAt={device.thumbnailAt} /> : null;
}
