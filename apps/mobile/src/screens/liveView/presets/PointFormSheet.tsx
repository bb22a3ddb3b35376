import { PATROL, type Preset } from '@tiltwatch/contracts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  type Confirmation,
  Field,
  getConfirmationProps,
  InlineError,
  LabeledSlider,
  Sheet,
} from '../../../components/ui';
import { describeError } from '../../../services/requestError';
import { getNameError } from '../../../utils/nameError';

const DWELL_STEP_SEC = 5;

export type PointValues = Pick<Preset, 'name' | 'dwellSec'>;

interface PointFormSheetProps {
  title: string;
  /** Shown for each field that the user has not changed. */
  defaultValues: PointValues;
  isSaving: boolean;
  saveError: Error | null;
  onSave: (values: PointValues) => void;
  onClose: () => void;
  /** Shown in place of the form, which keeps its values. */
  confirmation?: Confirmation | null;
  /** Shown above the fields. */
  notice?: ReactNode;
  children?: ReactNode;
}

export function PointFormSheet(props: PointFormSheetProps) {
  const { title, defaultValues, isSaving, saveError, onSave, onClose, notice, children } = props;
  const { t } = useTranslation('presets');
  const [changes, setChanges] = useState<Partial<PointValues>>({});
  const [nameError, setNameError] = useState<string | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { name, dwellSec } = { ...defaultValues, ...changes };

  function changeName(text: string): void {
    setChanges({ ...changes, name: text });
    setNameError(null);
  }

  function submitForm(): void {
    if (isSaving) return;
    const error = getNameError(name);
    setNameError(error);
    if (!error) onSave({ name, dwellSec });
  }

  function requestClose(): void {
    if (isSaving) return;
    if (name === defaultValues.name && dwellSec === defaultValues.dwellSec) onClose();
    else setIsConfirmingDiscard(true);
  }

  const discardConfirmation: Confirmation = {
    title: t('form.discardTitle'),
    message: t('form.discardMessage'),
    confirmLabel: t('form.discard'),
    onConfirm: onClose,
    onClose: () => setIsConfirmingDiscard(false),
  };
  const confirmation = isConfirmingDiscard ? discardConfirmation : props.confirmation;
  if (confirmation) return <Sheet visible {...getConfirmationProps(confirmation)} />;

  return (
    <Sheet visible title={title} onClose={requestClose}>
      {notice}
      <Field
        label={t('form.name')}
        value={name}
        error={nameError}
        onChangeText={changeName}
        onSubmitEditing={submitForm}
        enterKeyHint="done"
        selectTextOnFocus
      />
      <LabeledSlider
        label={t('form.dwell')}
        value={dwellSec}
        min={PATROL.minDwellSec}
        max={PATROL.maxDwellSec}
        step={DWELL_STEP_SEC}
        formatValue={(seconds) => t('form.seconds', { seconds })}
        onChange={(seconds) => setChanges({ ...changes, dwellSec: seconds })}
      />
      <InlineError message={saveError && describeError(saveError)} />
      <Button label={t('form.save')} onPress={submitForm} loading={isSaving} />
      {children}
    </Sheet>
  );
}
