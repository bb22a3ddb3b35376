import { spacing } from '@tiltwatch/design-tokens';
import House from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { showCommandError } from '../showCommandError';
import { findUsableHome } from './presetList';
import type { PresetControls } from './usePresets';
import { useSaveHome } from './useSaveHome';

interface HomeButtonsProps {
  controls: PresetControls;
}

export function HomeButtons({ controls }: HomeButtonsProps) {
  const { t } = useTranslation('presets');
  const isOffline = useIsOffline();
  const { saveHome, isPending } = useSaveHome(controls, showCommandError);
  const { presets } = controls;
  const hasHome = findUsableHome(presets ?? []) !== undefined;
  const disabled = isOffline || !presets;

  return (
    <View style={styles.buttons}>
      <Button
        compact
        variant="secondary"
        icon={House}
        label={t('home.go')}
        onPress={controls.goHome}
        disabled={disabled}
        style={styles.button}
      />
      <Button
        compact
        variant="secondary"
        label={t('home.save')}
        onPress={hasHome ? () => controls.openSheet({ kind: 'saveHome' }) : saveHome}
        loading={isPending}
        disabled={disabled}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  button: { flexGrow: 1 },
});
