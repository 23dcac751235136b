import { fireEvent, render, screen } from '@testing-library/react-native';

import { Pitch } from './Pitch';
import { PitchCard } from './PitchCard';

const ROWS = [[{ id: 1, position: 'GK' }], [{ id: 2, position: 'DEF' }]];
const BENCH = [
  { id: 3, position: 'GK' },
  { id: 4, position: 'MID' },
  { id: 5, position: 'DEF' },
];

function renderPitch(onPress = jest.fn()) {
  render(
    <Pitch
      rows={ROWS}
      bench={BENCH}
      renderCard={({ id }) => (
        <PitchCard
          id={id}
          name="Name"
          clubShortName="ARS"
          value={2}
          accessibilityLabel={`Player ${id}`}
          onPress={onPress}
        />
      )}
    />,
  );
}

test('Pitch renders every card before its width is measured', () => {
  renderPitch();

  expect(screen.getAllByRole('button')).toHaveLength(5);
});

test('Pitch numbers the outfield substitutes from 1', () => {
  renderPitch();

  const labels = screen.getAllByText(/GK|MID|DEF/, { includeHiddenElements: true });
  expect(labels.map((label) => label.props.children)).toEqual(['GK', '1 · MID', '2 · DEF']);
});

test('PitchCard passes its id to onPress', () => {
  const onPress = jest.fn();
  renderPitch(onPress);

  fireEvent.press(screen.getByRole('button', { name: 'Player 4' }));

  expect(onPress).toHaveBeenCalledWith(4);
});
