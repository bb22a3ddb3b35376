import { useMutation } from '@tanstack/react-query';
import { endpoints, type Alarm, type AlarmFrame } from '@tiltwatch/contracts';
import { spacing } from '@tiltwatch/design-tokens';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import Video from 'lucide-react-native/icons/video';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PhotoPermissionSheet, useImageDownload } from '../../components/imageDownload';
import { Button, ConfirmSheet, Row, Section, showToast, Spinner } from '../../components/ui';
import { useDevice } from '../../hooks/useDevices';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useAppNavigation } from '../../navigation/routes';
import { removeCachedAlarm } from '../../services/alarms/alarmCache';
import { callApi } from '../../services/api';
import { prefetchStream } from '../../services/live/streamRequests';
import { describeError } from '../../services/requestError';

interface AlarmActionsProps {
  alarm: Alarm;
  /** The frame on screen, if the alarm has any. */
  frame: AlarmFrame | undefined;
}

export function AlarmActions({
  alarm: { id: alarmId, deviceId, deviceName },
  frame,
}: AlarmActionsProps) {
  const { t } = useTranslation('alarms');
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const device = useDevice(deviceId);
  const download = useImageDownload();
  const [isConfirming, setIsConfirming] = useState(false);

  const deletion = useMutation({
    mutationFn: () => callApi(endpoints.deleteAlarm, { params: { alarmId } }),
    onSuccess() {
      setIsConfirming(false);
      navigation.goBack();
      removeCachedAlarm(alarmId);
      showToast(t('deletion.done'), 'good');
    },
  });

  function openLiveView(): void {
    if (device) prefetchStream(device);
    navigation.navigate('LiveView', { deviceId });
  }

  function openConfirmation(): void {
    deletion.reset();
    setIsConfirming(true);
  }

  return (
    <View style={styles.actions}>
      <Button icon={Video} label={t('detail.liveView')} onPress={openLiveView} />
      <Section>
        {frame && (
          <Row
            icon={Download}
            title={t('detail.download')}
            trailing={download.isDownloading ? <Spinner /> : null}
            disabled={isOffline || download.isDownloading}
            onPress={() =>
              download.downloadImage({ url: frame.url, takenAt: frame.at, deviceName })
            }
          />
        )}
        <Row
          icon={Trash}
          tone="danger"
          title={t('detail.delete')}
          trailing={null}
          disabled={isOffline}
          onPress={openConfirmation}
        />
      </Section>
      <PhotoPermissionSheet download={download} />
      <ConfirmSheet
        visible={isConfirming}
        title={t('deletion.title', { deviceName })}
        message={t('deletion.message')}
        confirmLabel={t('deletion.confirm')}
        pending={deletion.isPending}
        error={deletion.error && describeError(deletion.error)}
        onConfirm={() => deletion.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md },
});
