import { colors, sizes, spacing } from '@tiltwatch/design-tokens';
import ImageOff from 'lucide-react-native/icons/image-off';
import { StyleSheet, View } from 'react-native';
import { AppText, Spinner } from '../../components/ui';

interface FrameNoticeProps {
  message: string;
  loading?: boolean;
}

/** Fills the carousel's stage when it has no image to show. */
export function FrameNotice({ message, loading }: FrameNoticeProps) {
  return (
    <View style={styles.notice}>
      {loading ? (
        <Spinner surface="dark" />
      ) : (
        <ImageOff size={sizes.iconLarge} color={colors.textSecondaryOnStage} />
      )}
      <AppText surface="dark" tone="secondary" centered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    backgroundColor: colors.stage,
  },
});
