import { sizes, spacing } from '@tiltwatch/design-tokens';
import { StyleSheet, View } from 'react-native';
import { InlineError, Skeleton, SkeletonGroup } from '../../../components/ui';
import { describeError } from '../../../services/requestError';

interface PanelPlaceholderProps {
  /** Null while loading. */
  error: Error | null;
  onRetry: () => void;
}

export function PanelPlaceholder({ error, onRetry }: PanelPlaceholderProps) {
  return (
    <View style={styles.placeholder}>
      {error ? (
        <InlineError message={describeError(error)} onRetry={onRetry} />
      ) : (
        <SkeletonGroup>
          <Skeleton height={sizes.touchTarget} />
          <Skeleton height={sizes.touchTarget} />
          <Skeleton height={sizes.touchTarget} />
        </SkeletonGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { padding: spacing.lg },
});
