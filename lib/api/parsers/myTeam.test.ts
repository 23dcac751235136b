import { parseAccountEntry, parseMyTeam } from './myTeam';

function createBody(chips: object[]) {
  const picks = Array.from({ length: 15 }, (_, index) => ({
    element: index + 1,
    position: 15 - index,
    is_captain: false,
    is_vice_captain: false,
    purchase_price: 50,
    selling_price: 50,
  }));
  return { picks, chips, transfers: { limit: null, made: 0, bank: 0 } };
}

test('parseMyTeam orders the picks by slot', () => {
  expect(parseMyTeam(createBody([])).picks[0]).toMatchObject({ playerId: 15, slot: 1 });
});

test.each([
  [{ status_for_entry: 'proposed' }, 'active'],
  [{ status_for_entry: 'available', is_pending: true }, 'active'],
  [{ status_for_entry: 'played' }, 'played'],
  [{ status_for_entry: 'frozen' }, 'unavailable'],
])('parseMyTeam reads the chip row %j as %s', (row, expectedStatus) => {
  expect(parseMyTeam(createBody([{ name: 'bboost', ...row }])).chips).toEqual([
    { chip: 'bboost', status: expectedStatus },
  ]);
});

test('parseAccountEntry drops the personal details', () => {
  expect(parseAccountEntry({ player: { entry: 7, email: 'manager@example.test' } })).toEqual({
    kind: 'entry',
    entryId: 7,
  });
});
