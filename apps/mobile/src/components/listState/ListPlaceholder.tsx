import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyCard, type ButtonProps } from '../ui';
import { DelayedSkeleton } from './DelayedSkeleton';
import { FirstDeviceGuide } from './FirstDeviceGuide';
import type { ListName } from './listName';
import { NoDevicesCard } from './NoDevicesCard';
import type { ListState } from './useListState';

interface EmptyContent {
  title: string;
  message?: string;
  icon?: LucideIcon;
  action?: ButtonProps;
}

export interface ListPlaceholderProps {
  list: ListName;
  state: ListState;
  skeleton: ReactNode;
  /** For an account that has devices, but no items in this list. */
  noItems?: EmptyContent;
  /** For a filter that matches no items. */
  noMatches?: EmptyContent;
}

/** Renders every state of a list except `content`, for which it renders nothing. */
export function ListPlaceholder({
  list,
  state,
  skeleton,
  noItems,
  noMatches,
}: ListPlaceholderProps) {
  const { t } = useTranslation(['listStates', 'ui']);
  const retryAction = { label: t('ui:retry'), onPress: state.refetch };

  switch (state.kind) {
    case 'content':
      return null;
    case 'loading':
      return <DelayedSkeleton>{skeleton}</DelayedSkeleton>;
    case 'noDevices':
      return list === 'devices' ? <FirstDeviceGuide /> : <NoDevicesCard list={list} />;
    case 'noItems':
      return noItems && <EmptyCard {...noItems} />;
    case 'noMatches':
      return noMatches && <EmptyCard icon={SearchX} tone="neutral" {...noMatches} />;
    case 'failed':
      return (
        <EmptyCard
          icon={CloudAlert}
          tone="danger"
          title={t(`${list}.failed`)}
          message={state.errorMessage ?? undefined}
          action={retryAction}
        />
      );
    case 'offlineNoCache':
      return (
        <EmptyCard
          icon={WifiOff}
          tone="warning"
          title={t('offlineNoCacheTitle')}
          message={t(`${list}.offlineNoCache`)}
          action={retryAction}
        />
      );
    case 'offlineEmptyCache':
      return (
        <EmptyCard
          icon={CloudOff}
          tone="neutral"
          title={t('offlineEmptyCacheTitle')}
          message={t(`${list}.offlineEmptyCache`)}
          action={retryAction}
        />
      );
  }
}
