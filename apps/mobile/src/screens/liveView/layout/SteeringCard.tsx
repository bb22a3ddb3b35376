import { spacing } from '@tiltwatch/design-tokens';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/ui';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { LockNotice } from '../steering/LockNotice';
import { SpeedSlider } from '../steering/SpeedSlider';
import type { LiveView } from '../useLiveView';
import { PadAndZoom } from './PadAndZoom';
import { ShortcutButton } from './ShortcutButton';

export function SteeringCard({ view }: { view: LiveView }) {
  const { t } = useTranslation('presets');
  const { steering, presets, visible, surface } = view;
  const isOffline = useIsOffline();

  return (
    <Card surface={surface} style={styles.card}>
      <View style={styles.row}>
        {visible.panTilt && (
          <View style={styles.shortcuts}>
            <ShortcutButton
              icon={MapPinned}
              label={t('title')}
              onPress={() => view.setIsDrawerOpen(true)}
            />
            <ShortcutButton
              icon={MapPinPlus}
              label={t('points.add')}
              onPress={presets.startAddingPoint}
              disabled={isOffline}
            />
          </View>
        )}
        <PadAndZoom view={view} />
      </View>
      <View style={styles.speed}>
        <SpeedSlider steering={steering} surface={surface} />
      </View>
      {steering.lock && <LockNotice lock={steering.lock} surface={surface} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    marginHorizontal: spacing.lg,
    padding: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: 0,
  },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  shortcuts: { alignSelf: 'stretch', justifyContent: 'space-around' },
  speed: { paddingHorizontal: spacing.md },
});
