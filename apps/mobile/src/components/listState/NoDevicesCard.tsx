import { useTranslation } from 'react-i18next';
import { PanelIllustration } from '../illustrations';
import { EmptyCard } from '../ui';
import type { ListName } from './listName';
import { useFirstDeviceAction } from './useFirstDeviceAction';

interface NoDevicesCardProps {
  list: Exclude<ListName, 'devices'>;
}

export function NoDevicesCard({ list }: NoDevicesCardProps) {
  const { t } = useTranslation('listStates');
  const action = useFirstDeviceAction();

  return (
    <EmptyCard
      illustration={<PanelIllustration subject={list} />}
      title={t(`${list}.title`)}
      message={t(`${list}.message`)}
      action={action}
    />
  );
}
