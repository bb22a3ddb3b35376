import type { UseQueryResult } from '@tanstack/react-query';
import type { DeviceSettings } from '@tiltwatch/contracts';
import { useTranslation } from 'react-i18next';
import { RowSkeleton } from '../../../components/RowSkeleton';
import { Banner, Section, SkeletonGroup } from '../../../components/ui';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { describeError } from '../../../services/requestError';
import { WorkingHoursSection } from '../workingHours/WorkingHoursSection';
import { ImageSection } from './ImageSection';
import { MotionSection } from './MotionSection';
import { SleepSection } from './SleepSection';
import type { SettingsForm } from './useSettingsForm';

const SKELETON_SECTION_COUNT = 3;

interface SettingsSectionsProps {
  form: SettingsForm;
  query: UseQueryResult<DeviceSettings>;
}

/** The sections that need the settings reply, or the state of its request. */
export function SettingsSections({ form, query }: SettingsSectionsProps) {
  const { t } = useTranslation(['settings', 'ui']);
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
  if (error)
    return (
      <Banner
        tone="danger"
        title={t('loadFailed')}
        message={describeError(error)}
        action={{ label: t('ui:retry'), onPress: () => void refetch() }}
      />
    );
  return (
    <SkeletonGroup>
      {Array.from({ length: SKELETON_SECTION_COUNT }, (_, index) => (
        <Section key={index}>
          <RowSkeleton />
          <RowSkeleton />
          <RowSkeleton />
        </Section>
      ))}
    </SkeletonGroup>
  );
}
