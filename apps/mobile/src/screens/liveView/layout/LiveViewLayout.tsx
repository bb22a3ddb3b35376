import type { Device } from '@tiltwatch/contracts';
import { maxFontScales, spacing } from '@tiltwatch/design-tokens';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChildHeader, IconButton, MaxFontScaleContext, Screen } from '../../../components/ui';
import { PresetSheets } from '../presets/PresetSheets';
import { PresetsPanel } from '../presets/PresetsPanel';
import { useLiveView } from '../useLiveView';
import { LiveBanners } from './LiveBanners';
import { OverlayControls } from './OverlayControls';
import { PhoneControls } from './PhoneControls';
import { Stage } from './Stage';
import { TabletControls } from './TabletControls';

const CONTROLS = {
  phone: PhoneControls,
  overlay: OverlayControls,
  tabletLandscape: TabletControls,
  tabletPortrait: TabletControls,
};
const SIDE_PANEL_WIDTH = 340;

/** `Stage` has the same position in the tree in every mode, so rotating never restarts the stream. */
export function LiveViewLayout({ device }: { device: Device }) {
  const { t } = useTranslation('liveView');
  const view = useLiveView(device);
  const { mode, presets, surface } = view;
  const bottomInset = Math.max(useSafeAreaInsets().bottom, spacing.sm);
  const isOverlay = mode === 'overlay';
  const Controls = CONTROLS[mode];

  const header = (
    <ChildHeader
      title={device.name}
      onBack={view.goBack}
      surface={surface}
      actions={
        <IconButton
          ghost
          surface={surface}
          icon={Settings}
          label={t('settings')}
          onPress={view.openSettings}
        />
      }
    />
  );

  return (
    <Screen
      fullWidth
      surface={surface}
      header={!isOverlay && header}
      banners={!isOverlay && <LiveBanners device={device} />}
    >
      <MaxFontScaleContext value={maxFontScales.tab}>
        <View style={[styles.body, styles[mode], !isOverlay && { paddingBottom: bottomInset }]}>
          {isOverlay && view.isDrawerOpen && (
            <PresetsPanel
              controls={presets}
              onClose={() => view.setIsDrawerOpen(false)}
              style={[styles.sidePanel, styles.drawer, { marginBottom: bottomInset }]}
            />
          )}
          <View style={styles.main}>
            <Stage view={view} />
            <Controls view={view} />
          </View>
          {mode === 'tabletLandscape' && view.visible.panTilt && (
            <PresetsPanel controls={presets} style={styles.sidePanel} />
          )}
        </View>
      </MaxFontScaleContext>
      <PresetSheets controls={presets} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row', gap: spacing.md },
  phone: { paddingTop: spacing.sm },
  overlay: { gap: spacing.sm },
  tabletLandscape: { paddingTop: spacing.md, paddingHorizontal: spacing.xl },
  tabletPortrait: { paddingTop: spacing.md, paddingHorizontal: spacing.xl },
  main: { flex: 1 },
  sidePanel: { width: SIDE_PANEL_WIDTH, maxWidth: '48%' },
  drawer: { marginTop: spacing.sm, marginLeft: spacing.sm },
});
