import type { UseQueryResult } from '@tanstack/react-query';
import type { DeviceSettings } from '@tiltwatch/contracts';
import { radius, sizes } from '@tiltwatch/design-tokens';
import { useTranslation } from 'react-i18next';
import { Banner, InlineError, Skeleton, SkeletonGroup } from '../../../components/ui';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { describeError } from '../../../services/requestError';
import { WorkingHoursSection } from '../workingHours/WorkingHoursSection';
import { ImageSection } from './ImageSection';
import { MotionSection } from './MotionSection';
import { SleepSection } from './SleepSection';
import type { SettingsForm } from './useSettingsForm';

interface SettingsSectionsProps {
  form: SettingsForm;
  query: UseQueryResult<DeviceSettings>;
}

/** The sections that need the settings reply, or the state of its request. */
export function SettingsSections({ form, query }: SettingsSectionsProps) {
  const { t } = useTranslation('settings');
  const isOffline = useIsOffline();
  const { data: settings, error, refetch } = query;

  if (settings)
    return (
      <>
        {!settings.cameraValuesKnown && <Banner tone="neutral" title={t('cameraValuesUnknown')} />}
        <ImageSection form={form} resolutionOptions={settings.resolutionOptions ?? []} />
        <MotionSection form={form} />
        <WorkingHoursSection
          ranges={form.values.workingHours ?? []}
          timeZone={settings.timeZone}
          readOnly={form.isReadOnly}
          onChange={(workingHours) => form.editValues({ workingHours })}
        />
        <SleepSection form={form} />
      </>
    );
  if (isOffline) return <Banner tone="neutral" title={t('notCached')} />;
  if (error) return <InlineError message={describeError(error)} onRetry={() => void refetch()} />;

  return (
    <SkeletonGroup>
      <Skeleton height={3 * sizes.row} borderRadius={radius.card} />
      <Skeleton height={2 * sizes.row} borderRadius={radius.card} />
      <Skeleton height={3 * sizes.row} borderRadius={radius.card} />
    </SkeletonGroup>
  );
}
