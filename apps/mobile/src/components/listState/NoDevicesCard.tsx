import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../theme/useLayout';
import { PanelIllustration } from '../illustrations';
import { EmptyCard } from '../ui';
import type { ListName } from './listName';
import { useFirstDeviceAction } from './useFirstDeviceAction';

interface NoDevicesCardProps {
  list: Exclude<ListName, 'devices'>;
}

export function NoDevicesCard({ list }: NoDevicesCardProps) {
  const { t } = useTranslation('listStates');
  const { isTablet } = useLayout();
  const action = useFirstDeviceAction();

  return (
    <View style={isTablet && styles.centered}>
      <EmptyCard
        illustration={<PanelIllustration subject={list} />}
        title={t(`${list}.title`)}
        message={t(`${list}.message`)}
        action={action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { marginVertical: 'auto' },
});
