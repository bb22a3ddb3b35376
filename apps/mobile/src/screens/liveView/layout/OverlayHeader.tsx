import { radius, sizes, spacing } from '@tiltwatch/design-tokens';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Joystick from 'lucide-react-native/icons/joystick';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, IconButton } from '../../../components/ui';
import type { LiveView } from '../useLiveView';
import { PictureButtons } from './PictureButtons';

export const OVERLAY_HEADER_HEIGHT = sizes.touchTarget + spacing.sm;

interface OverlayHeaderProps {
  view: LiveView;
  areControlsShown: boolean;
  onToggleControls: () => void;
}

export function OverlayHeader({ view, areControlsShown, onToggleControls }: OverlayHeaderProps) {
  const { t } = useTranslation(['liveView', 'presets', 'ui']);

  return (
    <View style={styles.header}>
      <Card surface="dark" padded={false} style={styles.titleCard}>
        <IconButton
          ghost
          surface="dark"
          icon={ChevronLeft}
          label={t('ui:back')}
          onPress={view.goBack}
        />
        <AppText
          role="heading"
          aria-level={1}
          variant="heading"
          surface="dark"
          numberOfLines={1}

          style={styles.title}
        >
          {view.device.name}
        </AppText>
      </Card>
      {view.device.online && (
        <IconButton
          surface="dark"
          icon={Joystick}
          label={t('showControls')}
          selected={areControlsShown}
          onPress={onToggleControls}
        />
      )}
      {view.visible.panTilt && (
        <IconButton
          surface="dark"
          icon={MapPinned}
          label={t('presets:title')}
          onPress={() => view.setIsDrawerOpen(true)}
        />
      )}
      <IconButton
        surface="dark"
        icon={Settings}
        label={t('settings')}
        onPress={view.openSettings}
      />
      <PictureButtons view={view} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  titleCard: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: 'auto',
    borderRadius: radius.pill,
  },
  title: { flexShrink: 1, paddingRight: spacing.lg },
});
