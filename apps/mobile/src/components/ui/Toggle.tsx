import { StyleSheet } from 'react-native';

import { Row, type RowProps } from './Row';
import { ToggleIndicator } from './ToggleIndicator';
import { Touchable } from './Touchable';

interface SwitchProps {
  value: boolean;
  onChange: (value: boolean) => void;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
}

function getTouchableProps({ value, onChange, loading, disabled }: SwitchProps) {
  return {
    role: 'switch' as const,
    'aria-checked': value,
    'aria-busy': loading,
    disabled,
    onPress: () => {
      if (!loading) onChange(!value);
    },
  };
}

interface ToggleProps extends SwitchProps {
  /** The accessible name. */
  label: string;
}

export function Toggle({ label, ...switchProps }: ToggleProps) {
  return (
    <Touchable {...getTouchableProps(switchProps)} aria-label={label} style={styles.toggle}>
      <ToggleIndicator value={switchProps.value} loading={switchProps.loading} />
    </Touchable>
  );
}

interface ToggleRowProps extends SwitchProps, Pick<RowProps, 'title' | 'subtitle' | 'icon'> {}

export function ToggleRow({ title, subtitle, icon, ...switchProps }: ToggleRowProps) {
  return (
    <Row
      {...getTouchableProps(switchProps)}
      aria-label={title}
      accessibilityHint={subtitle}
      title={title}
      subtitle={subtitle}
      icon={icon}
      trailing={<ToggleIndicator value={switchProps.value} loading={switchProps.loading} />}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { justifyContent: 'center' },
});
