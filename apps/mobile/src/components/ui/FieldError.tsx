import { colors, sizes, spacing } from '@tiltwatch/design-tokens';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

interface FieldErrorProps {
  message: string;
}

export function FieldError({ message }: FieldErrorProps) {
  useAnnouncement(message);

  return (
    <View role="alert" style={styles.error}>
      <CircleAlert size={sizes.iconSmall} color={colors.danger} />
      <AppText variant="caption" tone="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
});
