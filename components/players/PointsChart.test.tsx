import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { Rect } from 'react-native-svg';

import type { GameweekPoints } from '@/lib/domain/players/pointsHistory';

import { PointsChart } from './PointsChart';

const BAR_HEIGHT = 100;
const VIEWPORT_WIDTH = 300;

/** Twenty gameweeks of 10 points, except for 20 points in the first. */
function renderChart() {
  const history = Array.from({ length: 20 }, (_, index) => ({
    gameweek: index + 1,
    points: index === 0 ? 20 : 10,
  })) as GameweekPoints[];
  render(<PointsChart history={history} barHeight={BAR_HEIGHT} />);
  fireEvent(screen.getByRole('img'), 'layout', {
    nativeEvent: { layout: { width: VIEWPORT_WIDTH } },
  });
}

function getBarHeight(gameweek: number) {
  return screen.UNSAFE_getAllByType(Rect)[gameweek - 1]?.props.height;
}

test('a high score out of view does not shorten the visible bars', () => {
  renderChart();

  expect(getBarHeight(20)).toBe(BAR_HEIGHT);
});

test('the scale grows when a high score scrolls into view', () => {
  renderChart();

  fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {
    nativeEvent: { contentOffset: { x: 0 }, contentSize: { width: 750 } },
  });

  expect(getBarHeight(2)).toBe(BAR_HEIGHT / 2);
});
