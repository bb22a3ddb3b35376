import type { Device } from '@tiltwatch/contracts';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Section } from '../../../components/ui';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { DeleteDevicesSheet } from '../../devices/DeleteDevicesSheet';

interface DeleteSectionProps {
  device: Device;
}

export function DeleteSection({ device }: DeleteSectionProps) {
  const { t } = useTranslation('maintenance', { keyPrefix: 'delete' });
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);

  return (
    <>
      <Section>
        <Row
          icon={Trash}
          tone="danger"
          title={t('action')}
          subtitle={t('hint')}
          onPress={() => setIsConfirming(true)}
          disabled={isOffline}
        />
      </Section>
      {isConfirming && (
        <DeleteDevicesSheet devices={[device]} onAllDeleted={closeSheet} onClose={closeSheet} />
      )}
    </>
  );
}
