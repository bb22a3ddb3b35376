import type { Alarm } from '@tiltwatch/contracts';
import { colors, pictureAspectRatio, radius, spacing } from '@tiltwatch/design-tokens';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, IconButton, Pill } from '../../components/ui';
import { getPlatform } from '../../platform';
import { formatTime } from '../../utils/formatTime';
import { FrameImage } from './FrameImage';
import { FrameNotice } from './FrameNotice';

interface FrameCarouselProps {
  alarm: Alarm;
  frameIndex: number;
  onFrameChange: (frameIndex: number) => void;
}

export function FrameCarousel({
  alarm: { frames, capturing },
  frameIndex,
  onFrameChange,
}: FrameCarouselProps) {
  const { t } = useTranslation('alarms');
  const { Pager } = getPlatform();
  const currentFrame = frames[frameIndex];
  const formatPosition = (index: number) =>
    t('frames.position', { number: index + 1, total: frames.length });

  if (!currentFrame) {
    return (
      <View style={styles.stage}>
        <FrameNotice
          loading={capturing}
          message={t(capturing ? 'frames.waiting' : 'frames.none')}
        />
      </View>
    );
  }

  return (
    <Card padded={false}>
      <View style={styles.stage}>
        <Pager pageIndex={frameIndex} onPageChange={onFrameChange} style={styles.fill}>
          {frames.map(({ photoId, url }, index) => (
            <View key={photoId} collapsable={false} style={styles.page}>
              <FrameImage url={url} alt={formatPosition(index)} />
            </View>
          ))}
        </Pager>
        {capturing && (
          <View style={styles.status}>
            <Pill dot surface="dark" label={t('frames.arriving')} />
          </View>
        )}
      </View>
      <View style={styles.controls}>
        <IconButton
          ghost
          icon={ChevronLeft}
          label={t('frames.previous')}
          disabled={frameIndex === 0}
          onPress={() => onFrameChange(frameIndex - 1)}
        />
        <View accessible aria-live="polite" style={styles.fill}>
          <AppText variant="bodyStrong" centered>
            {formatPosition(frameIndex)}
          </AppText>
          <AppText variant="mono" tone="secondary" centered>
            {formatTime(currentFrame.at, { withSeconds: true })}
          </AppText>
        </View>
        <IconButton
          ghost
          icon={ChevronRight}
          label={t('frames.next')}
          disabled={frameIndex === frames.length - 1}
          onPress={() => onFrameChange(frameIndex + 1)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: {
    aspectRatio: pictureAspectRatio,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.stage,
  },
  page: { width: '100%', height: '100%' },
  status: { position: 'absolute', top: spacing.sm, right: spacing.sm, pointerEvents: 'none' },
  controls: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
});
