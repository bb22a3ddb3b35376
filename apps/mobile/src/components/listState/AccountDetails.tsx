import { colors, radius, spacing } from '@tiltwatch/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../hooks/useSession';
import { useLayout } from '../../theme/useLayout';
import { AppText } from '../ui';

/** What an operator's administrator needs in order to assign a device. */
export function AccountDetails() {
  const { t } = useTranslation('listStates');
  const { username, serverUrl } = useSession();
  const { isCompactHeight } = useLayout();
  const entries = [
    { label: t('request.username'), value: username },
    { label: t('request.server'), value: serverUrl },
  ];

  return (
    <View style={[styles.details, isCompactHeight && styles.inline]}>
      <AppText role="heading" aria-level={3} variant="label">
        {t('request.title')}
      </AppText>
      <View style={[styles.entries, isCompactHeight && styles.inline]}>
        {entries.map(({ label, value }) => (
          <View key={label} accessible style={styles.entry}>
            <AppText variant="caption" tone="secondary">
              {label}
            </AppText>
            <AppText variant="label" selectable style={styles.value}>
              {value}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption" tone="secondary">
        {t('request.permission')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.lg },
  entries: {
    gap: spacing.sm,
    maxWidth: '100%',
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
  entry: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    maxWidth: '100%',
  },
  value: { maxWidth: '100%' },
});
