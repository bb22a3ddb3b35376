import { pictureAspectRatio, radius, spacing } from '@tiltwatch/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Skeleton, SkeletonGroup } from '../../../components/ui';
import { useLayout } from '../../../theme/useLayout';

interface TimelapseCardProps {
  picture: ReactNode;
  /** The controls: under the picture, or beside it in landscape. */
  children: ReactNode;
}

export function TimelapseCard({ picture, children }: TimelapseCardProps) {
  const { isLandscape, isTablet } = useLayout();

  return (
    <Card style={[styles.player, isLandscape && styles.sideBySide]}>
      <View
        style={[styles.stage, isLandscape && (isTablet ? styles.wideColumn : styles.narrowColumn)]}
      >
        {picture}
      </View>
      <View style={[styles.controls, isLandscape && styles.remainingWidth]}>{children}</View>
    </Card>
  );
}

export function TimelapseSkeleton() {
  return (
    <SkeletonGroup>
      <TimelapseCard picture={<Skeleton aspectRatio={pictureAspectRatio} />}>
        <View style={styles.skeletonControls}>
          <Skeleton width="35%" height={spacing.lg} />
          <Skeleton height={spacing.sm} />
        </View>
      </TimelapseCard>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  player: { gap: 0, padding: spacing.xs },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  stage: {
    aspectRatio: pictureAspectRatio,
    overflow: 'hidden',
    borderRadius: radius.control,
  },
  narrowColumn: { width: '42%' },
  wideColumn: { width: '72%' },
  remainingWidth: { flex: 1 },
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  skeletonControls: { gap: spacing.xxxl, paddingVertical: spacing.xxl },
});
