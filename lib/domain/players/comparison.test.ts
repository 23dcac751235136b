import { createGame } from '@/dev/testing/records';

import { parseComparedPlayers, toggleComparedId } from './comparison';

test.each([
  ['keeps the order', '3,1', [3, 1]],
  ['drops unknown and malformed ids', '1,999,x,,2', [1, 2]],
  ['drops a repeated id', '1,1,2', [1, 2]],
  ['keeps the first four ids', '1,2,3,4,5', [1, 2, 3, 4]],
])('parseComparedPlayers %s', (_, idsText, expectedIds) => {
  expect(parseComparedPlayers(createGame(), idsText).map(({ id }) => id)).toEqual(expectedIds);
});

test.each([
  ['adds a new id', [1], 2, [1, 2]],
  ['removes a present id', [1, 2], 1, [2]],
  ['ignores a fifth id', [1, 2, 3, 4], 5, [1, 2, 3, 4]],
])('toggleComparedId %s', (_, playerIds, playerId, expectedIds) => {
  expect(toggleComparedId(playerIds, playerId)).toEqual(expectedIds);
});
