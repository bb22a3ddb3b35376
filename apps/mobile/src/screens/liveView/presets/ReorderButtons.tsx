import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/ui';

interface ReorderButtonsProps {
  name: string;
  index: number;
  pointCount: number;
  disabled: boolean;
  onMove: (newIndex: number) => void;
}

export function ReorderButtons({ name, index, pointCount, disabled, onMove }: ReorderButtonsProps) {
  const { t } = useTranslation('presets');

  return (
    <>
      <IconButton
        ghost
        icon={ArrowUp}
        label={t('point.moveEarlier', { name })}
        onPress={() => onMove(index - 1)}
        disabled={disabled || index === 0}
      />
      <IconButton
        ghost
        icon={ArrowDown}
        label={t('point.moveLater', { name })}
        onPress={() => onMove(index + 1)}
        disabled={disabled || index === pointCount - 1}
      />
    </>
  );
}
