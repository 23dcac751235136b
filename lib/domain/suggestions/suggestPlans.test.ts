import { runToCompletion } from '@/dev/testing/runToCompletion';
import { createSuggestionRequest } from '@/dev/testing/suggestionRecords';

import { suggestPlans } from './suggestPlans';

// Members: 1 GK, 2 to 5 DEF, 6 to 9 MID, 10 and 11 FWD; 12 GK, 13 MID, 14 FWD, 15 DEF score 0.
const BENCH_IDS = [12, 13, 14, 15];
const UNCHANGED_POINTS = 5 * (10 * 4 + 2 * 12);

function listSuggestions(options) {
  return runToCompletion(suggestPlans(createSuggestionRequest(options)));
}

function listPurchaseIds({ moves }) {
  return moves.map(({ inId }) => inId).sort((first, second) => first - second);
}

function listSaleIds({ moves }) {
  return moves.map(({ outId }) => outId).sort((first, second) => first - second);
}

const UPGRADES = [
  { id: 21, position: 'MID', clubId: 16, points: 9 },
  { id: 22, position: 'DEF', clubId: 17, points: 8 },
  { id: 23, position: 'FWD', clubId: 18, points: 7 },
  { id: 24, position: 'GK', clubId: 19, points: 6 },
];

describe('the comparison with saving the transfer', () => {
  test('the baseline is the only suggestion when no move gains', () => {
    const suggestions = listSuggestions({ players: [{ id: 21, points: 3 }] });

    expect(suggestions).toMatchObject([{ isBaseline: true, expectedPoints: UNCHANGED_POINTS }]);
  });

  test('the baseline spends the saved transfer in a later gameweek', () => {
    const baseline = listSuggestions({ players: [{ id: 21, points: 7 }] }).find(
      ({ isBaseline }) => isBaseline,
    );

    expect(baseline.steps.map(listPurchaseIds)).toEqual([[], [21], [], [], []]);
  });

  test('the gain of a move that the baseline makes a gameweek later is one gameweek of points', () => {
    const [best] = listSuggestions({ players: [{ id: 21, points: 7 }] });

    expect(best.expectedPointsGain).toBeCloseTo(3);
  });

  test('the baseline is first when the move gains nothing before the following gameweek', () => {
    const [best] = listSuggestions({ players: [{ id: 21, points: [0, 9, 9, 9, 9] }] });

    expect(best.isBaseline).toBe(true);
  });
});

describe('scoring', () => {
  test('a better substitute gains nothing', () => {
    const suggestions = listSuggestions({ players: [{ id: 21, position: 'GK', points: 3.9 }] });

    expect(suggestions).toHaveLength(1);
  });

  test('a new captain counts twice', () => {
    const [best] = listSuggestions({ players: [{ id: 21, points: 15 }] });

    expect(best.expectedPoints).toBeCloseTo(UNCHANGED_POINTS + 5 * (15 - 4 + (15 - 12)));
  });

  test('a second move waits for a free transfer when one gameweek gains less than its cost', () => {
    const [best] = listSuggestions({ players: [UPGRADES[0], UPGRADES[2]] });

    expect(best.steps.slice(0, 2).map(listPurchaseIds)).toEqual([[21], [23]]);
  });

  test('the total is net of the points cost', () => {
    const [best] = listSuggestions({ players: [UPGRADES[0]], state: { freeTransferCount: 0 } });

    expect(best.expectedPoints).toBeCloseTo(UNCHANGED_POINTS + 5 * 5 - 4);
  });

  test('transfers already made use up the free transfers', () => {
    const [best] = listSuggestions({ players: [UPGRADES[0]], state: { madeTransferCount: 1 } });

    expect(best.evaluations[0].transferPointsCost).toBe(4);
  });

  test('four free transfers are all spent when each gains', () => {
    const [best] = listSuggestions({ players: UPGRADES, state: { freeTransferCount: 4 } });

    expect(listPurchaseIds(best.steps[0])).toEqual([21, 22, 23, 24]);
  });

  test('a plan ends with the season', () => {
    const [best] = listSuggestions({ players: UPGRADES, state: { gameweek: 37 } });

    expect(best.steps.map(({ gameweek }) => gameweek)).toEqual([37, 38]);
  });
});

describe('the budget', () => {
  const FUNDED_PAIR = [
    { id: 21, position: 'DEF', clubId: 16, priceTenths: 40, points: 3.5 },
    { id: 22, position: 'MID', clubId: 17, priceTenths: 60, points: 10 },
  ];

  test('a downgrade of 0.5 points funds an upgrade of 6 with an empty bank', () => {
    const [best] = listSuggestions({ players: FUNDED_PAIR, retainedIds: BENCH_IDS });

    expect(listPurchaseIds(best.steps[0])).toEqual([21, 22]);
  });

  test('a sale raises the sell price and not the market price', () => {
    const suggestions = listSuggestions({
      players: [
        { id: 13, priceTenths: 60, sellPriceTenths: 55 },
        { id: 21, priceTenths: 56, points: 9 },
      ],
    });

    expect(suggestions).toMatchObject([{ expectedPoints: UNCHANGED_POINTS }]);
  });
});

describe('the club limit', () => {
  const FOUR_OF_ONE_CLUB = [2, 3, 4, 5].map((id) => ({ id, clubId: 2 }));

  test('one of the two best purchases is suggested when two of their club are owned', () => {
    const [best] = listSuggestions({
      players: [
        { id: 3, clubId: 2 },
        { id: 21, clubId: 2, points: 9 },
        { id: 22, clubId: 2, points: 8 },
      ],
      state: { freeTransferCount: 2 },
    });

    expect(best.steps.flatMap(listPurchaseIds)).toEqual([21]);
  });

  test('a squad with four of one club stays unchanged when no move gains', () => {
    const suggestions = listSuggestions({
      players: [...FOUR_OF_ONE_CLUB, { id: 21, position: 'DEF', points: 1 }],
    });

    expect(suggestions).toMatchObject([{ expectedPoints: UNCHANGED_POINTS }]);
  });

  test.each([null, 'wildcard'])('the first transfer restores the limit with chip=%s', (chip) => {
    const [best] = listSuggestions({
      players: [...FOUR_OF_ONE_CLUB, UPGRADES[0], { id: 22, position: 'DEF', points: 3 }],
      state: { freeTransferCount: 2 },
      chip,
    });

    expect(best.evaluations[0]).toMatchObject({
      transferCount: 2,
      clubCounts: expect.arrayContaining([{ clubId: 2, playerCount: 3 }]),
    });
  });
});

describe('departed players', () => {
  test('a departed player is never bought', () => {
    const suggestions = listSuggestions({ players: [{ id: 21, points: 9, isSelectable: false }] });

    expect(suggestions).toMatchObject([{ expectedPoints: UNCHANGED_POINTS }]);
  });

  test('a departed member can be sold', () => {
    const [best] = listSuggestions({
      players: [
        { id: 6, priceTenths: 80, points: 0, isSelectable: false },
        { id: 21, priceTenths: 80, points: 6 },
      ],
    });

    expect(best.steps[0].moves).toEqual([{ outId: 6, inId: 21 }]);
  });
});

describe('unlimited transfers', () => {
  test.each([
    ['a planned wildcard', { chip: 'wildcard' }],
    ['a planned free hit', { chip: 'freehit' }],
    ['an active wildcard', { state: { activeChip: 'wildcard' } }],
    ['the first gameweek of an entry', { state: { freeTransferCount: null } }],
  ])('every upgrade is free with %s', (_, options) => {
    const [best] = listSuggestions({ players: UPGRADES, ...options });

    expect(best.evaluations[0]).toMatchObject({ transferCount: 4, transferPointsCost: 0 });
  });

  test('a wildcard keeps a member whose market price is out of reach', () => {
    const [best] = listSuggestions({
      players: [
        { id: 6, priceTenths: 110, sellPriceTenths: 100, points: 6 },
        { id: 21, priceTenths: 40, points: 5.5 },
      ],
      retainedIds: [13],
      chip: 'wildcard',
    });

    expect(listSaleIds(best.steps[0])).not.toContain(6);
  });

  test('a free hit buys for its own gameweek only', () => {
    const [best] = listSuggestions({
      players: [
        { id: 21, position: 'GK', points: [9, 0, 0, 0, 0] },
        { id: 22, position: 'GK', points: 6 },
      ],
      retainedIds: [1],
      chip: 'freehit',
    });

    expect(listPurchaseIds(best.steps[0])).toEqual([21]);
  });

  test('the gameweek after a free hit starts from the earlier squad', () => {
    const [best] = listSuggestions({ players: [UPGRADES[0]], chip: 'freehit' });

    expect(best.steps.slice(0, 2).map(listPurchaseIds)).toEqual([[21], [21]]);
  });

  test('the baseline does not play the chip', () => {
    const suggestions = listSuggestions({ players: UPGRADES, chip: 'wildcard' });

    expect(suggestions.find(({ isBaseline }) => isBaseline).evaluations[0].chip).toBeNull();
  });
});

test('an active bench boost makes a better substitute worth buying', () => {
  const [best] = listSuggestions({
    players: [{ id: 21, position: 'GK', points: 3 }],
    state: { activeChip: 'bboost' },
  });

  expect(best.steps[0].moves).toEqual([{ outId: 12, inId: 21 }]);
});

test('each alternative omits the main purchase of the plans above it', () => {
  const plans = listSuggestions({ players: UPGRADES }).filter(({ isBaseline }) => !isBaseline);

  expect(plans.map(({ steps }) => steps.flatMap(listPurchaseIds))).toEqual([
    [21, 22, 23, 24],
    [22, 23, 24],
    [23, 24],
  ]);
});

test('there is no suggestion once the deadline has passed', () => {
  const { projections } = createSuggestionRequest({ state: { gameweek: 11 } });
  const request = { ...createSuggestionRequest({ players: UPGRADES }), projections };

  expect(runToCompletion(suggestPlans(request))).toEqual([]);
});

test('progress never decreases', () => {
  const values = [...suggestPlans(createSuggestionRequest({ players: UPGRADES }))];

  expect(values).toEqual([...values].sort((first, second) => first - second));
  expect(values.at(-1)).toBeGreaterThan(0.9);
});
