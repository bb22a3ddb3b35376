import { useQuery } from '@tanstack/react-query';
import { endpoints } from '@tiltwatch/contracts';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/ui';
import { useFeedEvent } from '../../hooks/useFeedEvent';
import { getQueryOptions, updateQueryData } from '../../services/queryCache';

const storageOptions = getQueryOptions(endpoints.getStorageStatus, {});

export function LowSpaceBanner() {
  const { t } = useTranslation('statusOverview');
  const { data } = useQuery(storageOptions);
  useFeedEvent('storage.changed', ({ storage }) =>
    updateQueryData(storageOptions.queryKey, () => storage),
  );
  if (!data?.lowSpace) return null;

  return (
    <Banner
      tone="warning"
      icon={HardDrive}
      title={t('lowSpace.title')}
      message={t('lowSpace.message')}
    />
  );
}
