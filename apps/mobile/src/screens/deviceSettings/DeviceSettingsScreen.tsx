import type { Device } from '@tiltwatch/contracts';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { JobBanners } from '../../components/JobBanners';
import { Button, ChildHeader, Screen } from '../../components/ui';
import { useDevice } from '../../hooks/useDevices';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { DiscardGuard } from './form/DiscardGuard';
import { GeneralSection } from './form/GeneralSection';
import { SaveBar } from './form/SaveBar';
import { SettingsSections } from './form/SettingsSections';
import { useSettingsForm } from './form/useSettingsForm';
import { MaintenanceSections } from './maintenance/MaintenanceSections';
import { SettingsNotices } from './SettingsNotices';
import { useSettingsQuery } from './settingsQueries';

export function DeviceSettingsScreen({ route }: ScreenProps<'DeviceSettings'>) {
  const { deviceId, isNewDevice = false } = route.params;
  const device = useDevice(deviceId);
  if (!device) return null;

  return <DeviceSettings key={deviceId} device={device} isNewDevice={isNewDevice} />;
}

interface DeviceSettingsProps {
  device: Device;
  isNewDevice: boolean;
}

function DeviceSettings({ device, isNewDevice }: DeviceSettingsProps) {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const settingsQuery = useSettingsQuery(device);
  const form = useSettingsForm(device, settingsQuery.data);

  const liveViewButton = isNewDevice && (
    <Button
      icon={Video}
      label={t('added.action')}
      onPress={() => navigation.replace('LiveView', { deviceId: device.id })}
    />
  );

  return (
    <Screen
      scrollable
      header={<ChildHeader title={t('title')} subtitle={device.name} onBack={navigation.goBack} />}
      banners={
        <>
          <ConnectionBanner />
          <JobBanners device={device} />
        </>
      }
      footer={form.isDirty || form.isSaving ? <SaveBar form={form} /> : liveViewButton}
    >
      <SettingsNotices device={device} isNewDevice={isNewDevice} />
      <GeneralSection form={form} model={device.model} />
      <SettingsSections form={form} query={settingsQuery} />
      <MaintenanceSections device={device} />
      <DiscardGuard device={device} isDirty={form.isDirty} />
    </Screen>
  );
}
