import { colors } from '@tiltwatch/design-tokens';
import { ActivityIndicator, type RefreshControlProps } from 'react-native';
import { useDrag } from './useDrag';

const REFRESH_DISTANCE = 80;

/** As on Android, the scroll view is this component's child. */
export function RefreshControl({
  refreshing,
  enabled = true,
  onRefresh,
  children,
}: RefreshControlProps) {
  const { distance, handlers } = useDrag({
    axis: 'y',
    canStart: (element) => enabled && !refreshing && element.firstElementChild?.scrollTop === 0,
    onRelease(finalDistance) {
      if (finalDistance >= REFRESH_DISTANCE) onRefresh?.();
    },
  });
  const progress = refreshing ? 1 : Math.min(distance / REFRESH_DISTANCE, 1);

  return (
    <div {...handlers} className="refresh-control">
      {children}
      {progress > 0 && (
        <div
          className="refresh-indicator"
          style={{ opacity: progress, top: progress * REFRESH_DISTANCE }}
        >
          <ActivityIndicator aria-label="Refreshing" color={colors.primary} />
        </div>
      )}
    </div>
  );
}
