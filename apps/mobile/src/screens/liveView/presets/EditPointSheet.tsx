import { endpoints, type Preset } from '@tiltwatch/contracts';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ConfirmSheet, Row, Section } from '../../../components/ui';
import { describeError } from '../../../services/requestError';
import { PointFormSheet } from './PointFormSheet';
import { usePresetCommand } from './usePresetCommand';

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
  const [confirmation, setConfirmation] = useState<'reposition' | 'deletion' | null>(null);
  const closeConfirmation = () => setConfirmation(null);

  function openConfirmation(kind: typeof confirmation): void {
    reposition.reset();
    deletion.reset();
    setConfirmation(kind);
  }

  return (
    <PointFormSheet
      title={t('form.editTitle')}
      defaultValues={point}
      isSaving={update.isPending}
      saveError={update.error}
      onSave={(body) => update.mutate({ params, body }, { onSuccess: onClose })}
      onClose={onClose}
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
      <ConfirmSheet
        visible={confirmation === 'reposition'}
        title={t('form.updateTitle', { name })}
        message={t('form.updateMessage')}
        confirmLabel={t('form.update')}
        confirmVariant="primary"
        pending={reposition.isPending}
        error={reposition.error && describeError(reposition.error)}
        onConfirm={() => reposition.mutate({ params }, { onSuccess: closeConfirmation })}
        onClose={closeConfirmation}
      />
      <ConfirmSheet
        visible={confirmation === 'deletion'}
        title={t('form.deleteTitle', { name })}
        message={t('form.deleteMessage')}
        confirmLabel={t('form.confirmDelete')}
        pending={deletion.isPending}
        error={deletion.error && describeError(deletion.error)}
        onConfirm={() => deletion.mutate({ params }, { onSuccess: onClose })}
        onClose={closeConfirmation}
      />
    </PointFormSheet>
  );
}
