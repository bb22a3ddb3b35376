import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { PointFormSheet } from '../PointFormSheet';

function closeEditedForm() {
  render(
    <PointFormSheet
      title="Edit point"
      defaultValues={{ name: 'Gate', dwellSec: 10 }}
      isSaving={false}
      saveError={null}
      onSave={jest.fn()}
      onClose={jest.fn()}
    />,
    { wrapper: NavigationContainer },
  );
  fireEvent.changeText(screen.getByLabelText('Name'), 'Fence');
  fireEvent.press(screen.getByLabelText('Close'));
}

test('the discard confirmation opens no second modal, which would block the app on iOS', () => {
  closeEditedForm();
  expect(screen.getByText('Discard')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('cancelling the discard confirmation keeps the typed name', () => {
  closeEditedForm();
  fireEvent.press(screen.getByText('Cancel'));
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Fence');
});
