import { endpoints, type Preset } from '@tiltwatch/contracts';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, type Confirmation, Row, Section } from '../../../components/ui';
import { describeError } from '../../../services/requestError';
import { PointFormSheet } from './PointFormSheet';
import { usePresetCommand } from './usePresetCommand';

type ConfirmationKind = 'reposition' | 'deletion';

interface EditPointSheetProps {
  point: Preset;
  onClose: () => void;
}

export function EditPointSheet({ point, onClose }: EditPointSheetProps) {
  const { t } = useTranslation('presets');
  const { deviceId, name } = point;
  const params = { deviceId, presetId: point.id };
  const update = usePresetCommand(deviceId, endpoints.updatePreset);
  const reposition = usePresetCommand(deviceId, endpoints.savePresetPosition);
  const deletion = usePresetCommand(deviceId, endpoints.deletePreset);
  const [confirmationKind, setConfirmationKind] = useState<ConfirmationKind | null>(null);
  const closeConfirmation = () => setConfirmationKind(null);

  function openConfirmation(kind: ConfirmationKind): void {
    reposition.reset();
    deletion.reset();
    setConfirmationKind(kind);
  }

  const confirmations: Record<ConfirmationKind, Confirmation> = {
    reposition: {
      title: t('form.updateTitle', { name }),
      message: t('form.updateMessage'),
      confirmLabel: t('form.update'),
      confirmVariant: 'primary',
      pending: reposition.isPending,
      error: reposition.error && describeError(reposition.error),
      onConfirm: () => reposition.mutate({ params }, { onSuccess: closeConfirmation }),
      onClose: closeConfirmation,
    },
    deletion: {
      title: t('form.deleteTitle', { name }),
      message: t('form.deleteMessage'),
      confirmLabel: t('form.confirmDelete'),
      pending: deletion.isPending,
      error: deletion.error && describeError(deletion.error),
      onConfirm: () => deletion.mutate({ params }, { onSuccess: onClose }),
      onClose: closeConfirmation,
    },
  };

  return (
    <PointFormSheet
      title={t('form.editTitle')}
      defaultValues={point}
      isSaving={update.isPending}
      saveError={update.error}
      onSave={(body) => update.mutate({ params, body }, { onSuccess: onClose })}
      onClose={onClose}
      confirmation={confirmationKind && confirmations[confirmationKind]}
      notice={
        point.lost && (
          <Banner tone="warning" title={t('form.lostTitle')} message={t('form.lostMessage')} />
        )
      }
    >
      {reposition.isSuccess && <Banner tone="good" title={t('form.updated')} />}
      <Section>
        <Row
          icon={Crosshair}
          title={t('form.updatePosition')}
          onPress={() => openConfirmation('reposition')}
        />
        <Row
          icon={Trash}
          tone="danger"
          title={t('form.delete')}
          onPress={() => openConfirmation('deletion')}
        />
      </Section>
    </PointFormSheet>
  );
}
