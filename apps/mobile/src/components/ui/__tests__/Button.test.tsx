import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from '../Button';

test.each([
  ['calls onPress when enabled', {}, 1],
  ['ignores a press while loading', { loading: true }, 0],
  ['ignores a press while disabled', { disabled: true }, 0],
])('%s', async (_name, props, expectedCallCount) => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} {...props} />);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});
