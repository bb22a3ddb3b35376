import { render, screen, userEvent } from '@testing-library/react-native';

import { ToggleRow } from '../Toggle';

async function pressSwitch(loading = false) {
  const onChange = jest.fn();
  render(<ToggleRow title="Siren" value={false} loading={loading} onChange={onChange} />);
  await userEvent.press(screen.getByRole('switch', { name: 'Siren' }));
  return onChange;
}

test('requests the opposite value on press', async () => {
  expect(await pressSwitch()).toHaveBeenCalledWith(true);
});

test('stays unchecked until the value prop changes', async () => {
  await pressSwitch();
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('ignores a press while loading', async () => {
  expect(await pressSwitch(true)).not.toHaveBeenCalled();
});
