import { colors, maxFontScales, radius, spacing } from '@tiltwatch/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../theme/useLayout';
import { AppText } from '../ui';

const STEP_NAMES = ['find', 'scan', 'name'] as const;
const BADGE_SIZE = 32;

export function PairingSteps() {
  const { t } = useTranslation('listStates');
  const { isCompactHeight } = useLayout();

  return (
    <View role="list" style={[styles.steps, isCompactHeight && styles.horizontalSteps]}>
      {STEP_NAMES.map((stepName, index) => (
        <View
          key={stepName}
          accessible
          role="listitem"
          style={[styles.step, isCompactHeight && styles.fill]}
        >
          <View style={styles.badge}>
            <AppText variant="button" tone="primary" maxFontSizeMultiplier={maxFontScales.tab}>
              {index + 1}
            </AppText>
          </View>
          <View style={styles.fill}>
            <AppText variant="label">{t(`steps.${stepName}.title`)}</AppText>
            <AppText variant="caption" tone="secondary">
              {t(`steps.${stepName}.message`)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.md },
  horizontalSteps: { flexDirection: 'row', alignItems: 'flex-start' },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flexGrow: 1, flexShrink: 1 },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
});
