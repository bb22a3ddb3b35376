import { colors, spacing } from '@tiltwatch/design-tokens';
import { StyleSheet, View } from 'react-native';

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.hairline },
});
