import { colors, spacing } from '@tiltwatch/design-tokens';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText, Button, Card, IconButton, MaxFontScaleContext } from '../../../components/ui';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useCanManage } from '../../../hooks/useSession';
import { HomeButtons } from './HomeButtons';
import { PanelPlaceholder } from './PanelPlaceholder';
import { PatrolSection } from './PatrolSection';
import { listPatrolPoints } from './presetList';
import { SettingsSections } from './SettingsSections';
import { TourRow } from './TourRow';
import type { PresetControls } from './usePresets';

interface PresetsPanelProps {
  controls: PresetControls;
  /** Omitted where the panel is always open. */
  onClose?: () => void;
  style: StyleProp<ViewStyle>;
}

/** Home, the tour and the patrol points. It is never modal, so the picture stays in view. */
export function PresetsPanel({ controls, onClose, style }: PresetsPanelProps) {
  const { t } = useTranslation('presets');
  const { deviceId, presets, loadError, reloadPresets, startAddingPoint } = controls;
  const isOffline = useIsOffline();
  const canManage = useCanManage();

  return (
    <Card role="region" aria-label={t('title')} padded={false} style={[styles.panel, style]}>
      <View style={styles.header}>
        <AppText role="heading" aria-level={2} variant="heading" style={styles.title}>
          {t('title')}
        </AppText>
        <Button
          compact
          icon={Plus}
          label={t('points.add')}
          onPress={startAddingPoint}
          disabled={isOffline}
          style={[styles.addButton, !onClose && styles.lastButton]}
        />
        {onClose && <IconButton ghost icon={X} label={t('close')} onPress={onClose} />}
      </View>
      <ScrollView tabIndex={0}>
        <HomeButtons controls={controls} />
        <View style={styles.tour}>
          <TourRow controls={controls} />
        </View>
        <MaxFontScaleContext value={null}>
          {presets ? (
            <PatrolSection controls={controls} points={listPatrolPoints(presets)} />
          ) : (
            <PanelPlaceholder error={loadError} onRetry={reloadPresets} />
          )}
          {presets && canManage && <SettingsSections deviceId={deviceId} presets={presets} />}
        </MaxFontScaleContext>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: colors.surface },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  title: { flexGrow: 1, paddingHorizontal: spacing.sm },
  addButton: { flexShrink: 1 },
  lastButton: { marginRight: spacing.sm },
  tour: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
