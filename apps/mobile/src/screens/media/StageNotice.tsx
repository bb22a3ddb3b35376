import { colors, spacing } from '@tiltwatch/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Spinner } from '../../components/ui';

interface StageSpinnerProps {
  message?: string;
}

/** Covers a picture that is still loading. */
export function StageSpinner({ message }: StageSpinnerProps) {
  return (
    <View style={styles.cover}>
      <Spinner size="large" surface="dark" />
      {message ? (
        <AppText tone="secondary" surface="dark" centered>
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

interface StageErrorProps {
  title: string;
  message?: string;
  onRetry?: () => void;
}

/** Covers a picture that cannot be shown. */
export function StageError({ title, message, onRetry }: StageErrorProps) {
  const { t } = useTranslation('ui');

  return (
    <View role="alert" style={styles.cover}>
      <AppText variant="heading" surface="dark" centered>
        {title}
      </AppText>
      {message ? (
        <AppText tone="secondary" surface="dark" centered>
          {message}
        </AppText>
      ) : null}
      {onRetry && <Button label={t('retry')} compact onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    backgroundColor: colors.stage,
  },
});
