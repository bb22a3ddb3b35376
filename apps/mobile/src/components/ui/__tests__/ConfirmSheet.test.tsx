import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import '../../../i18n';
import { ConfirmSheet } from '../ConfirmSheet';

test.each([
  ['Android Back closes the sheet', false, 1],
  ['Android Back is ignored while the request is pending', true, 0],
])('%s', (_name, pending, expectedCallCount) => {
  const onClose = jest.fn();
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ConfirmSheet
        visible
        title="Delete Gate?"
        message="It leaves every account."
        confirmLabel="Delete"
        pending={pending}
        onConfirm={jest.fn()}
        onClose={onClose}
      />
    </SafeAreaInsetsContext>,
    { wrapper: NavigationContainer },
  );
  fireEvent(screen.getByLabelText('Delete Gate?'), 'requestClose');
  expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
});
