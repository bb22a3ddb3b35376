import { FORMAT_CONFIRMATION, type Device } from '@tiltwatch/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components/ui';
import { isFormatConfirmed } from './formatConfirmation';
import { StartJobSheet } from './StartJobSheet';

interface FormatSheetProps {
  device: Device;
  onClose: () => void;
}

export function FormatSheet(sheetProps: FormatSheetProps) {
  const { t } = useTranslation('maintenance');
  const [text, setText] = useState('');

  return (
    <StartJobSheet {...sheetProps} kind="format" confirmDisabled={!isFormatConfirmed(text)}>
      <Field
        mono
        label={t('confirm.format.field', { word: FORMAT_CONFIRMATION })}
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </StartJobSheet>
  );
}
