import { spacing } from '@tiltwatch/design-tokens';
import { StyleSheet, View } from 'react-native';
import { RowSkeleton } from '../../../components/RowSkeleton';
import { InlineError, SkeletonGroup } from '../../../components/ui';
import { describeError } from '../../../services/requestError';

interface PanelPlaceholderProps {
  /** Null while loading. */
  error: Error | null;
  onRetry: () => void;
}

export function PanelPlaceholder({ error, onRetry }: PanelPlaceholderProps) {
  if (error)
    return (
      <View style={styles.error}>
        <InlineError message={describeError(error)} onRetry={onRetry} />
      </View>
    );

  return (
    <SkeletonGroup style={styles.rows}>
      <RowSkeleton />
      <RowSkeleton />
      <RowSkeleton />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  error: { padding: spacing.lg },
  rows: { gap: 0 },
});
