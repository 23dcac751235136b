import { createGame, createPlayer } from '@/dev/testing/records';
import { buildPriceLists } from '@/lib/domain/prices/priceLists';
import { createPriceContext } from '@/lib/domain/prices/pricePrediction';

import { listPriceItems } from './priceItems';

const RISERS = [1, 2, 3, 4, 5, 6].map((id) => createPlayer({ id, priceProgressPct: 90 - id }));
const FALLER = createPlayer({ id: 7, priceProgressPct: -90 });

test.each([
  ['a collapsed section shows its first four rows', [...RISERS, FALLER], [], [1, 2, 3, 4, 7]],
  ['a collapsed section also shows marked players', [...RISERS, FALLER], [6], [1, 2, 3, 4, 6, 7]],
  ['a lone section shows every row', RISERS, [], [1, 2, 3, 4, 5, 6]],
])('%s', (_, players, markedIds, expectedIds) => {
  const lists = buildPriceLists(players, createPriceContext(createGame({ players }), 0));

  const items = listPriceItems(lists, null, new Set(markedIds));

  expect(items.flatMap((item) => (item.type === 'row' ? item.record.player.id : []))).toEqual(
    expectedIds,
  );
});
