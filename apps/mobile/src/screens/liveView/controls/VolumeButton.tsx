import { useMutation, useQuery } from '@tanstack/react-query';
import { endpoints, type BodyInput } from '@tiltwatch/contracts';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineError, LabeledSlider, Sheet, Spinner } from '../../../components/ui';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { callApi } from '../../../services/api';
import { getQueryOptions, queryClient } from '../../../services/queryCache';
import { describeError } from '../../../services/requestError';
import { ControlButton, type ControlAppearance } from './ControlButton';

interface VolumeSlidersProps {
  deviceId: string;
}

function VolumeSliders({ deviceId }: VolumeSlidersProps) {
  const { t } = useTranslation('controls');
  const isOffline = useIsOffline();
  const params = { deviceId };
  const queryOptions = getQueryOptions(endpoints.getAudioLevels, { params });
  const { data: levels, error, refetch } = useQuery(queryOptions);
  const write = useMutation({
    mutationFn: (body: BodyInput<typeof endpoints.setAudioLevels>) =>
      callApi(endpoints.setAudioLevels, { params, body }),
    onSuccess: (reportedLevels) => queryClient.setQueryData(queryOptions.queryKey, reportedLevels),
  });

  if (error) return <InlineError message={describeError(error)} onRetry={refetch} />;
  if (!levels) return <Spinner />;
  // A slider shows its new level only while it is being written, so a failure reverts it.
  const shownLevels = write.isPending ? { ...levels, ...write.variables } : levels;

  return (
    <>
      {(['speaker', 'talk'] as const).map((name) => (
        <LabeledSlider
          key={name}
          label={t(`volume.${name}`)}
          value={shownLevels[name]}
          min={0}
          max={100}
          formatValue={(level) => t('volume.percent', { level })}
          disabled={isOffline}
          onChange={(level) => write.mutate({ [name]: level })}
        />
      ))}
      <InlineError message={write.error && describeError(write.error)} />
    </>
  );
}

export function VolumeButton({ deviceId, ...appearance }: VolumeSlidersProps & ControlAppearance) {
  const { t } = useTranslation('controls');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ControlButton
        {...appearance}
        icon={SlidersHorizontal}
        label={t('volume.label')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={t('volume.label')} onClose={() => setIsOpen(false)}>
        <VolumeSliders deviceId={deviceId} />
      </Sheet>
    </>
  );
}
