import { STEERING } from '@tiltwatch/contracts';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { LabeledSlider, type Surface } from '../../../components/ui';
import type { Steering } from './useSteering';

interface SpeedSliderProps {
  steering: Steering;
  surface: Surface;
}

export function SpeedSlider({ steering, surface }: SpeedSliderProps) {
  const { t } = useTranslation('steering');
  const { speed, setSpeed } = useStore(steering.speedStore);

  return (
    <LabeledSlider
      inline
      label={t('speed')}
      value={speed}
      min={STEERING.minSpeed}
      max={STEERING.maxSpeed}
      onChange={setSpeed}
      surface={surface}
      disabled={steering.lock?.reason === 'offline'}
    />
  );
}
