import { render, screen } from '@testing-library/react-native';

import { LabeledSlider } from './LabeledSlider';

test('the native slider receives its label as the accessibility value', () => {
  render(
    <LabeledSlider
      label="Max £8.0m"
      accessibilityLabel="Maximum price"
      value={80}
      minimumValue={40}
      maximumValue={150}
      onValueChange={jest.fn()}
    />,
  );

  expect(screen.getByLabelText('Maximum price').props.accessibilityValue).toEqual({
    text: 'Max £8.0m',
  });
});
