import type { TimelapseDay } from '@tiltwatch/contracts';
import { colors } from '@tiltwatch/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ServerImage } from '../../../components/ServerImage';
import { formatTime } from '../../../utils/formatTime';
import { StageError, StageSpinner } from '../StageNotice';
import { isFrameMounted, type LoadResult, type PlayerState } from './playerState';

interface FrameStackProps {
  frames: TimelapseDay['frames'];
  state: PlayerState;
  onLoadEnd: (index: number, result: LoadResult) => void;
}

/** The mounted frames on top of each other. A step changes only their opacity, so it cannot flicker. */
export function FrameStack({ frames, state, onLoadEnd }: FrameStackProps) {
  const { t } = useTranslation('media');
  const { visibleIndex, loadResults } = state;
  const mountedFrames = [...frames.entries()].filter(([index]) => isFrameMounted(state, index));

  return (
    <View style={styles.stage}>
      {mountedFrames.map(([index, { url, at }]) => (
        <View
          key={url}
          aria-hidden={index !== visibleIndex}
          style={[StyleSheet.absoluteFill, index !== visibleIndex && styles.hidden]}
          // A flattened view would be re-created, with its image, when its opacity changes.
          collapsable={false}
        >
          <ServerImage
            url={url}
            alt={t('timelapse.frameLabel', { time: formatTime(at, { withSeconds: true }) })}
            contentFit="contain"
            cachePolicy="disk"
            style={StyleSheet.absoluteFill}
            onLoad={() => onLoadEnd(index, 'loaded')}
            onError={() => onLoadEnd(index, 'failed')}
          />
          {loadResults.get(index) === 'failed' && <StageError title={t('timelapse.frameFailed')} />}
        </View>
      ))}
      {visibleIndex === null && <StageSpinner />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: colors.stage },
  hidden: { opacity: 0 },
});
