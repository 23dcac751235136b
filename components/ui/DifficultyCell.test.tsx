import { render, screen } from '@testing-library/react-native';

import { DifficultyCell } from './DifficultyCell';

test.each([
  { fixtures: [], expectedName: 'No match' },
  {
    fixtures: [{ label: 'LEE', spokenLabel: 'Leeds at home', difficulty: 2 }],
    expectedName: 'Leeds at home, difficulty 2',
  },
  {
    fixtures: [
      { label: 'LEE', difficulty: 2 },
      { label: 'ars', difficulty: 5 },
    ],
    expectedName: 'LEE, difficulty 2 and ars, difficulty 5',
  },
])('DifficultyCell has the accessible name "$expectedName"', ({ fixtures, expectedName }) => {
  render(<DifficultyCell fixtures={fixtures} />);

  expect(screen.getByRole('img')).toHaveAccessibleName(expectedName);
});
