import Cctv from 'lucide-react-native/icons/cctv';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, OptionSheet, type Option } from '../ui';

interface DevicePickerProps<Value extends string | null> {
  options: Option<Value>[];
  selectedOption: Option<Value>;
  highlighted?: boolean;
  onSelect: (deviceId: Value) => void;
}

/**
 * A scroll view around it needs `keyboardShouldPersistTaps="handled"`. Otherwise it takes the tap on
 * a search result to dismiss the keyboard, because the sheet is its child in the React tree.
 */
export function DevicePicker<Value extends string | null>({
  options,
  selectedOption,
  highlighted,
  onSelect,
}: DevicePickerProps<Value>) {
  const { t } = useTranslation('devices');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Chip
        role="button"
        icon={Cctv}
        label={selectedOption.label}
        aria-label={t('picker.label', { deviceName: selectedOption.label })}
        selected={highlighted}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={t('picker.title')}
        options={options}
        value={selectedOption.value}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
