import { STAT_IDS } from '@/lib/domain/players/playerStats';
import { statsStoreDefinition } from '@/lib/storage/stores/statsStore';

import { calculateTableLayout } from './tableLayout';

/** The table's width on a 360 pt screen. */
const VIEWPORT_WIDTH = 326;

test('the default columns fit the smallest screen', () => {
  const { columns } = statsStoreDefinition.initialState;

  expect(calculateTableLayout(columns, VIEWPORT_WIDTH, 1).contentWidth).toBe(VIEWPORT_WIDTH);
});

test('at 130% text, two scrolling columns fit beside the name', () => {
  const { nameWidth, columns } = calculateTableLayout(STAT_IDS, VIEWPORT_WIDTH, 1.3);

  expect(nameWidth + 2 * columns[0]!.width).toBeLessThanOrEqual(VIEWPORT_WIDTH);
});
