import { createRange, sumBy } from './collections';
import { getSampleJson, getSampleResponse } from './getSampleResponse';
import { MATCH_DAY_MOMENTS } from './moments';
import { SAMPLE_GAMEWEEKS, SAMPLE_PLAYER_IDS } from './sampleIds';

const getLiveElements = (moment, gameweek = 21) =>
  getSampleResponse(`event/${gameweek}/live/`, moment).elements;
const getLiveStats = (moment, id) => getLiveElements(moment).find((row) => row.id === id).stats;
const getFixtures = (moment, gameweek = 21) =>
  getSampleResponse(`fixtures/?event=${gameweek}`, moment);

function listFixtureStat(fixture, identifier) {
  const { h, a } = fixture.stats.find((stat) => stat.identifier === identifier);
  return [...h, ...a];
}

describe('bootstrap', () => {
  const bootstrap = getSampleResponse('bootstrap-static/');

  it('has the size of the real response', () => {
    expect(getSampleJson('bootstrap-static/').length / 1e6).toBeCloseTo(1.87, 1);
  });

  it('has season totals equal to the sum of the live files', () => {
    const gameweeks = createRange(1, 21).map((gameweek) => getLiveElements('live', gameweek));
    const expectedTotals = bootstrap.elements.map((_, index) =>
      sumBy(gameweeks, (elements) => elements[index].stats.total_points),
    );
    expect(bootstrap.elements.map((element) => element.total_points)).toEqual(expectedTotals);
  });

  it('agrees with the element summary', () => {
    const { history } = getSampleResponse(`element-summary/${SAMPLE_PLAYER_IDS.captain}/`);
    expect(bootstrap.elements[SAMPLE_PLAYER_IDS.captain - 1]).toMatchObject({
      total_points: sumBy(history, (row) => row.total_points),
      minutes: sumBy(history, (row) => row.minutes),
    });
  });

  it('has price predictions beyond both thresholds', () => {
    const percents = bootstrap.elements.map((element) => Number(element.price_change_percent));
    expect(Math.max(...percents)).toBeGreaterThan(100);
    expect(Math.min(...percents)).toBeLessThan(-100);
  });

  it('has no current gameweek in preseason', () => {
    const { events } = getSampleResponse('bootstrap-static/', 'preseason');
    expect(events.filter((event) => event.is_current || event.is_next)).toMatchObject([
      { id: 1, is_current: false },
    ]);
  });

  it('has no next gameweek at the end of the season', () => {
    const { events } = getSampleResponse('bootstrap-static/', 'seasonEnd');
    expect(events.some((event) => event.is_next)).toBe(false);
  });

  it('reassigns ids in the next season', () => {
    const { events, elements } = getSampleResponse('bootstrap-static/', 'nextSeason');
    const names = [bootstrap.elements, elements].map(
      (rows) => rows[SAMPLE_PLAYER_IDS.captain - 1].web_name,
    );
    expect(events[0].deadline_time).toMatch(/^2027-08/);
    expect(names[1]).not.toBe(names[0]);
  });
});

describe('fixtures', () => {
  it('pairs every club with every other, home and away', () => {
    const pairings = getSampleResponse('fixtures/').map((row) => `${row.team_h}-${row.team_a}`);
    expect(new Set(pairings).size).toBe(380);
  });

  it.each([
    ['double', 12],
    ['blank', 8],
    ['postponed', 9],
  ])('gives the %s gameweek %i fixtures', (name, expectedCount) => {
    expect(getFixtures('live', SAMPLE_GAMEWEEKS[name])).toHaveLength(expectedCount);
  });

  it('has one unscheduled fixture', () => {
    const unscheduled = getSampleResponse('fixtures/').filter(({ event }) => event === null);
    expect(unscheduled).toMatchObject([{ kickoff_time: null, started: null }]);
  });

  it('has ended, live and future matches in the default moment', () => {
    const minutes = getFixtures('live').map((fixture) => fixture.minutes);
    expect(minutes).toEqual([90, 90, 90, 67, 67, 67, 67, 0, 0, 0]);
  });

  it('keeps finished false until confirmation', () => {
    expect(getFixtures('ended').every((row) => row.finished_provisional && !row.finished)).toBe(
      true,
    );
    expect(getFixtures('confirmed').every((row) => row.finished)).toBe(true);
  });
});

describe('live', () => {
  it.each(MATCH_DAY_MOMENTS)('has total_points equal to the explain rows at %s', (moment) => {
    const elements = getLiveElements(moment);
    expect(elements.map(({ stats }) => stats.total_points)).toEqual(
      elements.map(({ explain }) => sumBy(explain[0].stats, (row) => row.points)),
    );
  });

  it('has no bonus at minute 10', () => {
    expect(sumBy(getLiveElements('minute10'), ({ stats }) => stats.bonus)).toBe(0);
  });

  it('gives each player the bonus of his BPS rank in the fixture', () => {
    const elements = getLiveElements('live');
    for (const fixture of getFixtures('live').filter(({ started }) => started)) {
      const rows = listFixtureStat(fixture, 'bps');
      const expectedBonus = rows.map(({ value }) =>
        Math.max(0, 3 - rows.filter((other) => other.value > value).length),
      );
      expect(rows.map(({ element }) => elements[element - 1].stats.bonus)).toEqual(expectedBonus);
    }
  });

  it('revises bonus at confirmation', () => {
    const listBonus = (moment) => getLiveElements(moment).map(({ stats }) => stats.bonus);
    expect(listBonus('confirmed')).not.toEqual(listBonus('ended'));
  });

  it('removes a clean sheet when a goal is conceded', () => {
    expect(getLiveStats('live', SAMPLE_PLAYER_IDS.guehi).clean_sheets).toBe(1);
    expect(getLiveStats('afternoonMinute85', SAMPLE_PLAYER_IDS.guehi).clean_sheets).toBe(0);
  });

  it('marks an absent player for substitution once his match has ended', () => {
    expect(getLiveStats('minute60', SAMPLE_PLAYER_IDS.absentStarter).can_auto_sub_out).toBe(false);
    expect(getLiveStats('live', SAMPLE_PLAYER_IDS.absentStarter).can_auto_sub_out).toBe(true);
  });

  it.each([
    ['doubleGameweekLive', SAMPLE_GAMEWEEKS.double, 2],
    ['blankGameweekLive', SAMPLE_GAMEWEEKS.blank, 0],
  ])('has one explain item per fixture at %s', (moment, gameweek, expectedCount) => {
    const element = getLiveElements(moment, gameweek)[SAMPLE_PLAYER_IDS.odegaard - 1];
    expect(element.explain).toHaveLength(expectedCount);
  });

  it('has no elements for a future gameweek', () => {
    expect(getLiveElements('live', 22)).toEqual([]);
  });
});

it.each([
  ['beforeKickoff', ['', '']],
  ['live', ['l', '']],
  ['ended', ['p', 'p']],
  ['confirmed', ['r', 'r']],
  ['preseason', []],
])('event-status reports the match days at %s', (moment, expectedStates) => {
  const { status } = getSampleResponse('event-status/', moment);
  expect(status.map((row) => row.points)).toEqual(expectedStates);
});
