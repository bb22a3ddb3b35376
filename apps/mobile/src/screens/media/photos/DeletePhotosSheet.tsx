import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, showToast } from '../../../components/ui';
import { describeError } from '../../../services/requestError';
import { deletePhotos } from './photoList';

interface DeletePhotosSheetProps {
  visible: boolean;
  photoIds: string[];
  onClose: () => void;
  /** Called after `onClose`, once every photo is deleted. */
  onDeleted: () => void;
}

export function DeletePhotosSheet({
  visible,
  photoIds,
  onClose,
  onDeleted,
}: DeletePhotosSheetProps) {
  const { t } = useTranslation('media');
  // The selection empties while the sheet is closing, which must not change its text to "0 photos".
  const [count, setCount] = useState(photoIds.length);
  if (photoIds.length > 0 && photoIds.length !== count) setCount(photoIds.length);

  const deletion = useMutation({
    mutationFn: deletePhotos,
    onSuccess(errors, requestedIds) {
      if (errors.length > 0) return;
      onClose();
      onDeleted();
      showToast(t('photos.deleted', { count: requestedIds.length }), 'good');
    },
  });
  const errors = deletion.data ?? [];

  function cancelDeletion() {
    deletion.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      visible={visible}
      title={t('photos.confirmTitle', { count })}
      message={t('photos.confirmMessage', { count })}
      confirmLabel={t('photos.delete')}
      confirmDisabled={photoIds.length === 0}
      pending={deletion.isPending}
      error={
        errors.length > 0
          ? t('photos.notDeleted', { count: errors.length, reason: describeError(errors[0]) })
          : null
      }
      onConfirm={() => deletion.mutate(photoIds)}
      onClose={cancelDeletion}
    />
  );
}
