import type { Photo } from '@tiltwatch/contracts';
import { colors, maxFontScales, radius, spacing, typography } from '@tiltwatch/design-tokens';
import Bell from 'lucide-react-native/icons/bell';
import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ServerImage } from '../../../components/ServerImage';
import { AppText, SelectionMark, Touchable } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/routes';
import { formatTime } from '../../../utils/formatTime';
import { useDeviceName } from '../useDeviceName';
import { describePhoto } from './photoList';

interface PhotoTileProps {
  photo: Photo;
  size: number;
  isSelecting: boolean;
  isSelected: boolean;
  onToggle: (photoId: string) => void;
}

export const PhotoTile = memo(function PhotoTile({
  photo,
  size,
  isSelecting,
  isSelected,
  onToggle,
}: PhotoTileProps) {
  const { t } = useTranslation('media');
  const navigation = useAppNavigation();
  const deviceName = useDeviceName(photo.deviceId);
  const togglePhoto = () => onToggle(photo.id);
  const openPhoto = () =>
    navigation.navigate('PhotoViewer', { photoId: photo.id, deviceId: photo.deviceId });

  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelecting ? isSelected : undefined}
      aria-label={describePhoto(photo, deviceName)}
      accessibilityActions={[{ name: 'longpress', label: t('photos.select') }]}
      onAccessibilityAction={togglePhoto}
      style={[styles.tile, { width: size, height: size }]}
      onPress={isSelecting ? togglePhoto : openPhoto}
      onLongPress={togglePhoto}
    >
      <ServerImage
        url={photo.thumbnailUrl}
        alt=""
        cachePolicy="disk"
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.caption}>
        {photo.source === 'alarm' && (
          <Bell size={typography.small.fontSize} color={colors.warningOnStage} />
        )}
        <AppText variant="small" surface="dark" maxFontSizeMultiplier={maxFontScales.tab}>
          {isToday(photo.takenAt) ? formatTime(photo.takenAt) : format(photo.takenAt, 'd MMM')}
        </AppText>
      </View>
      {isSelecting && (
        <View style={[styles.selection, isSelected && styles.selected]}>
          <SelectionMark selected={isSelected} />
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: {
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colors.track,
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    margin: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radius.small,
    backgroundColor: colors.glass,
  },
  selection: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    padding: spacing.xxs,
    borderWidth: spacing.xs,
    borderColor: 'transparent',
    borderRadius: radius.tile,
  },
  selected: { borderColor: colors.primary },
});
