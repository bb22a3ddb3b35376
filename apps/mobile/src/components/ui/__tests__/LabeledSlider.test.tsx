import { fireEvent, render, screen } from '@testing-library/react-native';

import { LabeledSlider } from '../LabeledSlider';

function renderSlider() {
  const onChange = jest.fn();
  render(<LabeledSlider label="Speaker" value={40} min={0} max={100} onChange={onChange} />);
  return onChange;
}

function fireSliderEvent(eventName: string, value: number) {
  fireEvent(screen.getByLabelText('Speaker'), eventName, value);
}

function dragTo(value: number) {
  fireSliderEvent('slidingStart', 40);
  fireSliderEvent('valueChange', value);
}

test('shows the dragged value before release', () => {
  renderSlider();
  dragTo(70);
  expect(screen.getByText('70')).toBeOnTheScreen();
});

test('reports a drag once, on release', () => {
  const onChange = renderSlider();
  dragTo(70);
  fireSliderEvent('slidingComplete', 75);
  expect(onChange.mock.calls).toEqual([[75]]);
});

test('reverts after release when the value prop is unchanged', () => {
  renderSlider();
  dragTo(70);
  fireSliderEvent('slidingComplete', 70);
  expect(screen.getByText('40')).toBeOnTheScreen();
});

test('reports a screen reader adjustment immediately', () => {
  const onChange = renderSlider();
  fireSliderEvent('valueChange', 45);
  expect(onChange.mock.calls).toEqual([[45]]);
});
