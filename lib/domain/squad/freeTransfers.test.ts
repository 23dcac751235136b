import { deriveFreeTransferCount } from './freeTransfers';

function createHistory(transferCounts, playedChips = [], firstGameweek = 1) {
  return {
    gameweeks: transferCounts.map((transferCount, index) => ({
      gameweek: firstGameweek + index,
      transferCount,
    })),
    playedChips,
  };
}

describe('deriveFreeTransferCount', () => {
  test('is unlimited before the first deadline', () => {
    expect(deriveFreeTransferCount(createHistory([]))).toBeNull();
  });

  test('is 1 after the first gameweek', () => {
    expect(deriveFreeTransferCount(createHistory([0]))).toBe(1);
  });

  test("is 1 after a late joiner's first gameweek", () => {
    expect(deriveFreeTransferCount(createHistory([0], [], 7))).toBe(1);
  });

  test('adds 1 for each gameweek without a transfer', () => {
    expect(deriveFreeTransferCount(createHistory([0, 0, 0]))).toBe(3);
  });

  test('stops at 5', () => {
    expect(deriveFreeTransferCount(createHistory([0, 0, 0, 0, 0, 0, 0]))).toBe(5);
  });

  test('is 1 after more transfers than were free', () => {
    expect(deriveFreeTransferCount(createHistory([0, 0, 4]))).toBe(1);
  });

  test.each(['wildcard', 'freehit'])('is unchanged across a %s', (chip) => {
    expect(deriveFreeTransferCount(createHistory([0, 0, 0], [{ chip, gameweek: 3 }]))).toBe(2);
  });

  test('adds 1 across a bench boost', () => {
    const history = createHistory([0, 0, 0], [{ chip: 'bboost', gameweek: 3 }]);

    expect(deriveFreeTransferCount(history)).toBe(3);
  });
});
