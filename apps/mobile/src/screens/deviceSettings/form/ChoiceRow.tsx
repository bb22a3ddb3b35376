import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { OptionSheet, Row, type Option } from '../../../components/ui';

interface ChoiceRowProps<Value extends string> {
  icon: LucideIcon;
  title: string;
  options: Option<Value>[];
  value: Value;
  readOnly: boolean;
  onSelect: (value: Value) => void;
}

/** Shows the chosen option, and opens the list of options unless it is read-only. */
export function ChoiceRow<Value extends string>({
  icon,
  readOnly,
  ...sheetProps
}: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = sheetProps;

  return (
    <>
      <Row
        icon={icon}
        title={title}
        value={options.find((option) => option.value === value)?.label ?? value}
        onPress={readOnly ? undefined : () => setIsOpen(true)}
      />
      <OptionSheet {...sheetProps} visible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
